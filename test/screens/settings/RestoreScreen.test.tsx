import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {renderTab} from '../../support/renderTab';
import {SAMPLE_BACKUP} from '../../support/sampleBackup';
import {tap} from '../../support/user';

const RESTORED_ROOM = 'Use one roll in Gäste, "oben"';

async function chooseInSettings(text: string) {
  const phone = await renderTab('Settings');
  phone.services.filePicker.willPick(text);
  await tap(/^Restore a backup/);
  await tap('Choose a file');
  return phone;
}

test('a chosen file is described before anything is restored', async () => {
  const {app} = await chooseInSettings(SAMPLE_BACKUP);

  expect(screen.getByText('Saved Monday, March 8, 2027')).toBeVisible();
  expect(screen.getByLabelText('Rooms, 2')).toBeVisible();
  expect(app.getState().households.size).toBe(1);
});

test('restoring ends on the restored home', async () => {
  await chooseInSettings(SAMPLE_BACKUP);

  await tap('Restore');

  expect(screen.getByRole('button', {name: RESTORED_ROOM})).toBeVisible();
});

test('a slow restore shows its progress', async () => {
  const {services} = await chooseInSettings(SAMPLE_BACKUP);
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(() => {}));

  await tap('Restore');

  expect(screen.getByRole('progressbar', {name: 'Restoring…'})).toBeVisible();
});

test('a file that is cut short gets its message', async () => {
  await chooseInSettings(SAMPLE_BACKUP.slice(0, 1500));

  expect(screen.getByText(/^This backup is cut short/)).toBeVisible();
});

test('a new phone restores from onboarding', async () => {
  const {services} = await renderApp();
  services.filePicker.willPick(SAMPLE_BACKUP);

  await tap(/^Restore a backup/);
  await tap('Choose a file');
  await tap('Restore');

  expect(screen.getByRole('button', {name: RESTORED_ROOM})).toBeVisible();
});
