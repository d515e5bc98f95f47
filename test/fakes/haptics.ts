import type {Haptics} from '../../src/types/services';

export class FakeHaptics implements Haptics {
  taps = 0;

  lightTap() {
    this.taps += 1;
  }
}
