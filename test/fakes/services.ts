import type {Services} from '../../src/types/services';
import {FakeCamera} from './camera';
import {FakeClock} from './clock';
import {fakeDateTimePicker} from './dateTimePicker';
import {FakeFilePicker} from './filePicker';
import {FakeHaptics} from './haptics';
import {FakeKeychain} from './keychain';
import {fakeLocale} from './locale';
import {FakeNetwork} from './network';
import {FakeReminders} from './reminders';
import {FakeShareSheet} from './shareSheet';
import {FakeStorage} from './storage';
import {FakeSystem} from './system';

function defaultFakes(clock: FakeClock) {
  return {
    storage: new FakeStorage(),
    clock,
    locale: fakeLocale(),
    haptics: new FakeHaptics(),
    reminders: new FakeReminders(clock),
    camera: new FakeCamera(),
    keychain: new FakeKeychain(),
    shareSheet: new FakeShareSheet(),
    filePicker: new FakeFilePicker(),
    network: new FakeNetwork(),
    loadCloud: null as Services['loadCloud'],
    system: new FakeSystem(),
    DateTimePicker: fakeDateTimePicker(),
  } satisfies Services;
}

export type FakeServices = Services & ReturnType<typeof defaultFakes>;

/** A phone for one test. */
export function fakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {...defaultFakes(overrides.clock ?? new FakeClock()), ...overrides};
}
