import {fireEvent, screen} from '@testing-library/react-native';
import {addPastPurchase, addUsedRoom, daily} from '../../support/history';
import {renderTab} from '../../support/renderTab';
import {choose, settle} from '../../support/user';

const showSpending = () =>
  settle(() => fireEvent.press(screen.getByRole('tab', {name: 'Spending'})));

const aRollADay = app => addUsedRoom(app, daily(1, 60));

function buyTwoBrands(app) {
  addPastPurchase(app, '2027-03-01T10:00', {
    brand: 'Longleaf',
    rollsTotal: 12,
    sheetsPerRoll: 300,
    pricePaid: 9000,
  });
  addPastPurchase(app, '2027-03-02T10:00', {
    brand: 'Budget',
    rollsTotal: 8,
    sheetsPerRoll: 150,
    pricePaid: 4000,
  });
}

test('a period with no purchases says so', async () => {
  await renderTab('Insights', aRollADay);

  await showSpending();

  expect(screen.getByText('No spending in this period.')).toBeVisible();
});

test('the cheapest brand is found by its sheets, not its rolls', async () => {
  await renderTab('Insights', buyTwoBrands);

  expect(
    screen.getByLabelText(
      'Longleaf is your cheapest brand, $0.25 per 100 sheets',
    ),
  ).toBeVisible();
});

test('each brand’s price per roll is written out', async () => {
  await renderTab('Insights', buyTwoBrands);

  expect(screen.getByLabelText('Budget, $0.50')).toBeVisible();
});

test('brands can be compared per 100 sheets', async () => {
  await renderTab('Insights', buyTwoBrands);

  await choose('Per 100 sheets');

  expect(screen.getByLabelText('Budget, $0.33')).toBeVisible();
});

test('bulk is compared with small packs', async () => {
  await renderTab('Insights', buyTwoBrands);

  expect(screen.getByText('Bulk has cost you 25% less')).toBeVisible();
});

test('with usage, the cheapest brand’s saving is given for a year', async () => {
  await renderTab('Insights', app => {
    aRollADay(app);
    buyTwoBrands(app);
  });

  await showSpending();

  expect(screen.getByText('You could save about $18.25 a year')).toBeVisible();
});

test('without usage, the saving is not stretched to a year', async () => {
  await renderTab('Insights', buyTwoBrands);

  expect(screen.getByText('You could have saved $1.00')).toBeVisible();
});

test('the total owns up to purchases with no price', async () => {
  await renderTab('Insights', app => {
    buyTwoBrands(app);
    addPastPurchase(app, '2027-03-03T10:00', {});
  });

  expect(
    screen.getByText(
      'You have spent $13.00 on 2 purchases since the start of March 2027. That leaves out 1 with no price.',
    ),
  ).toBeVisible();
});
