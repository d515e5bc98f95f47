import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import firebaseJson from '../firebase.json';
import previewJson from '../firebase.preview.json';
import type {FirebaseClients} from '../src/services/firebase/cloud';

/** The project that emulators.mjs starts. Any API key will do. */
export const EMULATED_PROJECT = {
  projectId: 'demo-spareroll',
  apiKey: 'emulator',
};

/** The preview has its own, from start.mts, so that tests can run beside it. */
const SUITES = {
  test: {project: EMULATED_PROJECT, at: firebaseJson.emulators},
  preview: {
    project: {...EMULATED_PROJECT, projectId: 'demo-spareroll-preview'},
    at: previewJson.emulators,
  },
};

export type EmulatorSuite = keyof typeof SUITES;

/** One phone's Firebase clients, to be handed to `createFirebaseCloud`. */
export function connectToEmulators(
  phoneName: string,
  persistence: Persistence = inMemoryPersistence,
  suite: EmulatorSuite = 'test',
): FirebaseClients {
  const {project, at} = SUITES[suite];
  const app = initializeApp(project, phoneName);
  const auth = initializeAuth(app, {persistence});
  // On a busy computer the SDK may choose long polling, which stalls the emulator.
  const firestore = initializeFirestore(app, {
    experimentalAutoDetectLongPolling: false,
  });
  const firestoreLite = lite.getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${at.auth.host}:${at.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, at.firestore.host, at.firestore.port);
  lite.connectFirestoreEmulator(
    firestoreLite,
    at.firestore.host,
    at.firestore.port,
  );
  connectFunctionsEmulator(functions, at.functions.host, at.functions.port);
  return {auth, firestore, firestoreLite, functions};
}
