import type {Auth} from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type {Firestore as FirestoreLite} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';
import type {Cloud} from '../../types/cloud';
import {accountCalls} from './account';
import {backlogCalls} from './backlog';
import {functionCalls} from './functionCalls';
import {memberCalls} from './members';
import {parcelCalls} from './parcels';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  firestoreLite: FirestoreLite;
  functions: Functions;
}

export function createFirebaseCloud(clients: FirebaseClients): Cloud {
  const {auth, firestore, firestoreLite, functions} = clients;
  return {
    ...accountCalls(auth),
    ...functionCalls(functions),
    ...memberCalls(firestore, auth),
    ...parcelCalls(firestore, auth),
    ...backlogCalls(firestoreLite),
    setOnline: isOnline =>
      isOnline ? enableNetwork(firestore) : disableNetwork(firestore),
  };
}
