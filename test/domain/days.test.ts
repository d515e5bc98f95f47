import {dateOf, dayAt, daysBetween, shiftDay} from '../../src/domain/days';
import {describeInEachZone} from '../support/timeZone';

describeInEachZone('days', () => {
  test('the last minute of a day belongs to it', () => {
    expect(dayAt(new Date('2027-01-31T23:59').getTime())).toBe('2027-01-31');
  });

  test('midnight belongs to the new day', () => {
    expect(dayAt(new Date('2027-02-01T00:00').getTime())).toBe('2027-02-01');
  });

  test('a day starts at local midnight', () => {
    expect(dateOf('2027-10-31')).toEqual(new Date('2027-10-31T00:00'));
  });

  test('a change of the clocks adds no day', () => {
    expect(daysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });

  test('shifting crosses the end of a year', () => {
    expect(shiftDay('2027-12-30', 3)).toBe('2028-01-02');
  });
});
