import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {type FirebaseOptions, initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFirestore as getFirestoreLite} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {Cloud} from '../../types/cloud';
import {createFirebaseCloud} from './cloud';

/** Apart from the app's data, as leaving needs it after "Delete all data". */
const ACCOUNT_STORAGE = 'spareroll-account';
const FUNCTIONS_REGION = 'us-central1';

export function connectFromPhone(settings: FirebaseOptions): Cloud {
  const app = initializeApp(settings, {automaticDataCollectionEnabled: false});
  const storage = createAsyncStorage(ACCOUNT_STORAGE);
  return createFirebaseCloud({
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(storage),
    }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app, functionsAddress(settings)),
  });
}

/**
 * The SDK tells a region from an address by whether `new URL` throws. On a phone
 * it never does, so with only a region every call would go to an empty host.
 */
function functionsAddress({projectId}: FirebaseOptions): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
