import type {Clock} from '../types/services';

export const clockService: Clock = {
  now: () => Date.now(),
};
