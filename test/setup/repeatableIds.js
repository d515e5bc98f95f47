import {jest} from '@jest/globals';

// Ids break ties in sorting. These look random, but are the same in every run.
jest.mock('uuid', () => {
  const uuid = jest.requireActual('uuid');
  let made = 0;
  return {...uuid, v4: () => uuid.v5(String(made++), uuid.NIL)};
});
