import type {Cloud} from '../../src/types/cloud';
import type {Services} from '../../src/types/services';
import type {EmulatorSuite} from '../emulatorsClient';
import {phoneName} from './phoneName';

/** Set by whatever starts Vite, if it has emulators running too. */
const suite: EmulatorSuite | undefined = import.meta.env.VITE_EMULATORS;

async function connect(): Promise<Cloud> {
  const {browserLocalPersistence} = await import('firebase/auth');
  const {createFirebaseCloud} =
    await import('../../src/services/firebase/cloud');
  const {connectToEmulators} = await import('../emulatorsClient');
  return createFirebaseCloud(
    connectToEmulators(phoneName, browserLocalPersistence, suite),
  );
}

export const loadCloud: Services['loadCloud'] = suite ? connect : null;
