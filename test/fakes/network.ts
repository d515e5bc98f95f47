import type {Network} from '../../src/types/services';
import {createListeners} from './listeners';

export class FakeNetwork implements Network {
  isOnline = true;
  private listeners = createListeners<[boolean]>();

  watch(listener: (isOnline: boolean) => void) {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.notify(isOnline);
  }
}
