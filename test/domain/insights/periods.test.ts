import {fromDayNumber} from '../../../src/domain/days';
import {
  FOUR_WEEKS,
  spansOf,
  TWELVE_MONTHS,
} from '../../../src/domain/insights/periods';
import {describeInEachZone} from '../../support/timeZone';

const SUNDAY = 0;
const MONDAY = 1;

const spans = (period, today, firstWeekday) =>
  spansOf(period, today, firstWeekday).map(
    ({first, last}) => `${fromDayNumber(first)} to ${fromDayNumber(last)}`,
  );

describeInEachZone('a period', () => {
  test('four weeks end with the week that holds today', () => {
    expect(spans(FOUR_WEEKS, '2027-03-10', SUNDAY)).toEqual([
      '2027-02-14 to 2027-02-20',
      '2027-02-21 to 2027-02-27',
      '2027-02-28 to 2027-03-06',
      '2027-03-07 to 2027-03-13',
    ]);
  });

  test('a week starts on the locale’s first day', () => {
    expect(spans(FOUR_WEEKS, '2027-03-07', MONDAY).at(-1)).toBe(
      '2027-03-01 to 2027-03-07',
    );
  });

  test('a week in which the clocks change still has seven days', () => {
    expect(spans(FOUR_WEEKS, '2027-04-12', MONDAY)).toEqual([
      '2027-03-22 to 2027-03-28',
      '2027-03-29 to 2027-04-04',
      '2027-04-05 to 2027-04-11',
      '2027-04-12 to 2027-04-18',
    ]);
  });

  test('twelve months are whole calendar months', () => {
    const months = spans(TWELVE_MONTHS, '2028-03-31', SUNDAY);

    expect([months[0], ...months.slice(-2)]).toEqual([
      '2027-04-01 to 2027-04-30',
      '2028-02-01 to 2028-02-29',
      '2028-03-01 to 2028-03-31',
    ]);
  });
});
