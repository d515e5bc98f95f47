import {fireEvent, screen} from '@testing-library/react-native';
import * as insights from '../../../src/domain/insights/insights';
import {addPastPurchase, addUsedRoom, daily} from '../../support/history';
import {renderTab} from '../../support/renderTab';
import {choose, openTab, settle, tap} from '../../support/user';

const chart = name => screen.findByRole('adjustable', {name});

const showSpending = () =>
  settle(() => fireEvent.press(screen.getByRole('tab', {name: 'Spending'})));

const aRollADay = app => addUsedRoom(app, daily(1, 60));

function addRooms(app, count) {
  for (let number = 1; number <= count; number++) {
    addUsedRoom(app, daily(1, 7), {name: `Room ${number}`});
  }
}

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

describe('usage', () => {
  test('a new home is asked for a week of usage', async () => {
    await renderTab('Insights');

    expect(
      screen.getByText('Log a week of usage to see trends.'),
    ).toBeVisible();
  });

  test('the sentence gives the total and the average since logging began', async () => {
    await renderTab('Insights', aRollADay);

    expect(
      screen.getByText(
        'You have used 60 rolls since Sun, Jan 10. A week at home takes about 7.',
      ),
    ).toBeVisible();
  });

  test('this week is marked as not over', async () => {
    await renderTab('Insights', aRollADay);

    expect(await chart('Rolls per week')).toHaveAccessibilityValue({
      text: 'Mar 7 – Mar 13, so far: 4 rolls',
    });
  });

  test('twelve months are charted by month', async () => {
    await renderTab('Insights', aRollADay);

    await choose('12 months');

    expect(await chart('Rolls per month')).toHaveAccessibilityValue({
      text: 'March 2027, so far: 10 rolls',
    });
  });

  test('twelve rooms each have a part of the bar', async () => {
    await renderTab('Insights', app => addRooms(app, 12));

    expect(await chart('Rolls per week')).toHaveAccessibilityValue({
      text: /48 rolls\. Room 1: 4\. .* Room 12: 4$/,
    });
  });

  test('thirteen rooms are listed in place of being stacked', async () => {
    await renderTab('Insights', app => addRooms(app, 13));

    expect(await chart('Rolls per week')).toHaveAccessibilityValue({
      text: /52 rolls$/,
    });
    expect(screen.getByLabelText('Room 13, 7 rolls')).toBeVisible();
  });

  test('the peak week is named', async () => {
    await renderTab('Insights', app =>
      addUsedRoom(app, [...daily(3, 7), ...daily(1, 11)]),
    );

    expect(
      screen.getByLabelText('Peak week, Feb 21 – Feb 27, 21 rolls'),
    ).toBeVisible();
  });

  test('the busiest room is named with its share', async () => {
    await renderTab('Insights', app => {
      addUsedRoom(app, daily(1, 10));
      addUsedRoom(app, daily(3, 10), {name: 'Kids'});
    });

    expect(
      screen.getByLabelText('Busiest room, Kids, 75% of all use, 30 rolls'),
    ).toBeVisible();
  });

  test('a fall on the period before is put in words', async () => {
    await renderTab('Insights', app =>
      addUsedRoom(app, [...daily(2, 28), ...daily(1, 25)]),
    );

    await choose('4 weeks');

    expect(screen.getByText('Use is down 50%')).toBeVisible();
  });

  test('a short history says that it cannot be compared yet', async () => {
    await renderTab('Insights', aRollADay);

    expect(screen.getByText('No comparison yet')).toBeVisible();
  });

  test('a day of the week that stands out is named', async () => {
    const fromThursday = [1, 1, 3, 1, 1, 1, 1];
    await renderTab('Insights', app =>
      addUsedRoom(app, [...fromThursday, ...fromThursday]),
    );

    expect(
      screen.getByText('Saturday has been your busiest day.'),
    ).toBeVisible();
  });
});

describe('a tap on Home', () => {
  test('works nothing out until Insights is shown again', async () => {
    const insightsOf = jest.spyOn(insights, 'insightsOf');
    await renderTab('Insights', aRollADay);
    await openTab('Home');

    await tap('Use one roll in Main bath');

    expect(insightsOf).toHaveBeenCalledTimes(1);
  });

  test('is in the chart on coming back', async () => {
    await renderTab('Insights', aRollADay);
    await openTab('Home');
    await tap('Use one roll in Main bath');

    await openTab('Insights');

    expect(await chart('Rolls per week')).toHaveAccessibilityValue({
      text: /so far: 5 rolls/,
    });
  });
});

describe('spending', () => {
  test('with no purchases, it says so', async () => {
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

    expect(
      screen.getByText('You could save about $18.25 a year'),
    ).toBeVisible();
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
});
