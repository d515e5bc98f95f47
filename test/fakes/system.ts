import type {System} from '../../src/types/services';
import {createListeners} from './listeners';

export class FakeSystem implements System {
  appearance = 'system';
  timesSettingsOpened = 0;
  private returns = createListeners();

  setAppearance(appearance: string) {
    this.appearance = appearance;
  }

  async openSettings() {
    this.timesSettingsOpened += 1;
  }

  onForeground = this.returns.add;

  returnToApp = this.returns.notify;
}
