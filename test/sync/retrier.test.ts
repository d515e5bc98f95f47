import {backoffDelay, Retrier} from '../../src/sync/retrier';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks().useRealTimers());

async function failingOnce() {
  const attempt = jest.fn().mockRejectedValueOnce(new Error('No answer'));
  const retrier = new Retrier(attempt);
  retrier.start();
  await jest.advanceTimersByTimeAsync(0);
  return {attempt, retrier};
}

test('the wait doubles with each failure, up to five minutes', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect([1, 2, 3, 30].map(backoffDelay)).toEqual([1000, 2000, 4000, 300_000]);
});

test('jitter takes up to half off the wait', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(backoffDelay(3)).toBe(2000);
});

test('an attempt is repeated until it succeeds', async () => {
  const {attempt} = await failingOnce();
  await jest.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(2);
});

test('hurrying skips the wait', async () => {
  const {attempt, retrier} = await failingOnce();
  retrier.hurry();
  await jest.advanceTimersByTimeAsync(0);
  expect(attempt).toHaveBeenCalledTimes(2);
});

test('stopping cancels the next attempt', async () => {
  const {attempt, retrier} = await failingOnce();
  retrier.stop();
  await jest.runAllTimersAsync();
  expect(attempt).toHaveBeenCalledTimes(1);
});
