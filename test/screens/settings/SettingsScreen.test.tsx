import {screen} from '@testing-library/react-native';
import {shareHousehold} from '../../../src/store/sharingActions';
import {renderTab} from '../../support/renderTab';
import {homeIn} from '../../support/store';
import {choose, fill, settle, tap} from '../../support/user';

test('the time picker sets the start of quiet hours', async () => {
  const {app, services} = await renderTab('Settings');

  await tap(/^Quiet hours start/);
  await settle(() => services.DateTimePicker.pick('2027-03-10T22:30'));

  expect(app.getState().settings.quietStart).toBe('22:30');
});

test('equal quiet times say that there are no quiet hours', async () => {
  const {services} = await renderTab('Settings');

  await tap(/^Quiet hours end/);
  await settle(() => services.DateTimePicker.pick('2027-03-10T21:00'));

  expect(screen.getByText(/there are no quiet hours/)).toBeVisible();
});

describe('the lead time', () => {
  async function enterLeadDays(typed: string) {
    await renderTab('Settings');
    await tap(/^Lead time/);
    await fill('Days before paper runs out', typed);
    await tap('Save');
  }

  test('shows once it is saved', async () => {
    await enterLeadDays('7');

    expect(screen.getByText('7 days')).toBeVisible();
  });

  test('is refused past its limit', async () => {
    await enterLeadDays('31');

    expect(screen.getByText(/from 0 to 30/)).toBeOnTheScreen();
  });
});

test('a currency is found by name and chosen', async () => {
  await renderTab('Settings');

  await tap(/^Currency/);
  await fill('Search currencies', 'swiss');
  await choose('Swiss Franc, CHF');

  expect(screen.getByLabelText('Currency, Swiss Franc (CHF)')).toBeVisible();
});

test('a chip sets the appearance', async () => {
  const {app} = await renderTab('Settings');

  await choose('Dark');

  expect(app.getState().settings.appearance).toBe('dark');
});

test('a backup shows its date', async () => {
  await renderTab('Settings');

  await tap('Back up this home, No backup yet');

  expect(screen.getByText('Last backup: Wed, Mar 10')).toBeVisible();
});

describe('an export that is still running', () => {
  async function startSlowExport() {
    const {services} = await renderTab('Settings');
    const shareFiles = jest
      .spyOn(services.shareSheet, 'shareFiles')
      .mockReturnValue(new Promise(() => {}));
    await tap(/^Export CSV/);
    return shareFiles;
  }

  test('shows its progress', async () => {
    await startSlowExport();

    expect(screen.getByRole('progressbar', {name: 'Export CSV'})).toBeVisible();
  });

  test('is not started again by a second tap', async () => {
    const shareFiles = await startSlowExport();

    await tap(/^Export CSV/);

    expect(shareFiles).toHaveBeenCalledTimes(1);
  });
});

test('cancelling "Delete all data" deletes nothing', async () => {
  const {app} = await renderTab('Settings');

  await tap('Delete all data');
  await tap('Cancel');

  expect(app.getState().households.size).toBe(1);
});

test('an owner is warned that deleting stops sharing for everyone', async () => {
  const {app} = await renderTab('Settings', undefined, {
    loadCloud: () => new Promise(() => {}),
  });
  await settle(() => shareHousehold(app, homeIn(app).id, 'Anna'));

  await tap('Delete all data');

  expect(
    screen.getByText(
      /You own “My home”, so this stops sharing it for everyone/,
    ),
  ).toBeOnTheScreen();
});

test('About gives the version', async () => {
  await renderTab('Settings');

  await tap(/^About Spareroll/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
});
