import {screen} from '@testing-library/react-native';
import * as insights from '../../../src/domain/insights/insights';
import {addUsedRoom, daily} from '../../support/history';
import {renderTab} from '../../support/renderTab';
import {choose, openTab, tap} from '../../support/user';

const chart = name => screen.findByRole('adjustable', {name});

const aRollADay = app => addUsedRoom(app, daily(1, 60));

function addRooms(app, count) {
  for (let number = 1; number <= count; number++) {
    addUsedRoom(app, daily(1, 7), {name: `Room ${number}`});
  }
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
