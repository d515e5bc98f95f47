import {getCount} from 'firebase/firestore/lite';
import {backlogCalls} from '../../src/services/firebase/backlog';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({}));
jest.mock('firebase/firestore/lite', () => ({
  collection: jest.fn(),
  documentId: jest.fn(),
  getCount: jest.fn(),
  orderBy: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
}));

test('a request that gets no answer fails, so that it can be tried again', async () => {
  jest.mocked(getCount).mockReturnValue(new Promise(() => {}));
  const outcome = backlogCalls({})
    .countParcels('home', 0)
    .catch(error => error.reason);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('unreachable');
});
