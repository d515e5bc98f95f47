import {screen} from '@testing-library/react-native';
import {plansOf} from '../../../src/domain/plans';
import {addPlan} from '../../../src/store/planActions';
import {addUsedRoom, daily} from '../../support/history';
import {addSale} from '../../support/plans';
import {renderTab} from '../../support/renderTab';
import {homeIn} from '../../support/store';
import {fill, settle, tap} from '../../support/user';

const addSaleToday = app =>
  addSale(app, '2027-03-10', '2027-03-12', {salePrice: 8490});

async function openForm(button, seed?) {
  const {app, services} = await renderTab('Calendar', seed);
  await tap(button);

  async function pick(field, day) {
    await tap(field);
    await settle(() => services.DateTimePicker.pick(`${day}T12:00`));
  }
  return {pick, plans: () => plansOf(homeIn(app))};
}

describe('a sale', () => {
  test('is added to the chosen day, with its price as typed', async () => {
    await openForm('Add sale');

    await fill('Store', ' Corner  Market ');
    await fill('Sale price', '8,49');
    await tap('Save');

    expect(
      screen.getByRole('button', {
        name: 'Sale at Corner Market, Mar 10, $8.49',
      }),
    ).toBeVisible();
  });

  test('needs a store', async () => {
    await openForm('Add sale');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter the name of the store.',
    );
  });

  test('that ends before it starts is refused, and what was typed is kept', async () => {
    const {pick} = await openForm('Add sale');
    await fill('Store', 'FreshWay');

    await pick('Last day', '2027-03-09');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The last day can’t be before the first.',
    );
    expect(screen.getByLabelText('Store')).toHaveDisplayValue('FreshWay');
  });

  test('with a price out of range is not saved', async () => {
    const {plans} = await openForm('Add sale');
    await fill('Store', 'FreshWay');

    await fill('Sale price', '10000');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/9,?999\.99/);
    expect(plans()).toEqual([]);
  });

  test('takes its last day along when its first day moves past it', async () => {
    const {pick} = await openForm('Add sale');

    await pick('First day', '2027-03-15');

    expect(
      screen.getByRole('button', {name: 'Last day'}),
    ).toHaveAccessibilityValue({text: 'Monday, March 15, 2027'});
  });

  test('keeps its other fields when one is edited', async () => {
    const {plans} = await openForm(/^Sale at FreshWay/, addSaleToday);

    await fill('Store', 'Corner Market');
    await tap('Save');

    expect(plans()).toMatchObject([
      {store: 'Corner Market', endDate: '2027-03-12', salePrice: 8490},
    ]);
  });

  test('is deleted after a confirmation, even with unsaved edits', async () => {
    await openForm(/^Sale at FreshWay/, addSaleToday);
    await fill('Store', 'Corner Market');

    await tap('Delete sale');
    await tap('Delete');

    expect(screen.getByText('Nothing on this day.')).toBeVisible();
  });

  test('stays when its deletion is cancelled', async () => {
    const {plans} = await openForm(/^Sale at FreshWay/, addSaleToday);

    await tap('Delete sale');
    await tap('Cancel');

    expect(plans()).toHaveLength(1);
  });
});

describe('a stock-up', () => {
  test('is added with its rolls and note', async () => {
    await openForm('Add stock-up');

    await fill('Rolls to buy', '24');
    await fill('Note', 'Before the guests come');
    await tap('Save');

    expect(
      screen.getByRole('button', {
        name: 'Planned stock-up, Before the guests come, 24 rolls',
      }),
    ).toBeVisible();
  });

  test('can be moved to another day', async () => {
    const {pick, plans} = await openForm(/^Planned stock-up/, app =>
      addPlan(app, {type: 'stockup', date: '2027-03-10', rolls: 24}),
    );

    await pick('Date', '2027-03-18');
    await tap('Save');

    expect(plans()).toMatchObject([{date: '2027-03-18', rolls: 24}]);
  });
});

test('three days away push the run-out date back by three days', async () => {
  const {pick} = await openForm('Add days away', app =>
    addUsedRoom(app, daily(1, 7), {rolls: 10}),
  );

  await pick('First day', '2027-03-12');
  await pick('Last day', '2027-03-14');
  await tap('Save');

  expect(
    screen.getByRole('button', {name: 'Tuesday, March 23, 2027, Runs out'}),
  ).toBeVisible();
});
