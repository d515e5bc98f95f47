import type {Services} from '../../src/types/services';
import {FakeHaptics} from '../../test/fakes/haptics';
import {fakeLocale} from '../../test/fakes/locale';
import {camera} from './camera';
import {loadCloud} from './cloud';
import {DateTimePicker} from './DateTimePicker';
import {filePicker, shareSheet} from './files';
import {reminders} from './reminders';
import {keychain, storage} from './storage';
import {network, system} from './system';

export const standIns: Services = {
  storage,
  clock: {now: () => Date.now()},
  locale: fakeLocale(),
  haptics: new FakeHaptics(),
  reminders,
  camera,
  keychain,
  shareSheet,
  filePicker,
  network,
  loadCloud,
  system,
  DateTimePicker,
};
