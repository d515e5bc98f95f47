import type {Auth} from 'firebase/auth';
import {
  addDoc,
  collection,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type FirestoreError,
  onSnapshot,
  query,
  type Query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import type {CloudParcels, Observer, Parcel} from '../../types/cloud';
import {signedInUid} from './account';
import {throwCloudError, toCloudError} from './errors';

export function toParcel(id: string, fields: DocumentData): Parcel {
  const {at, deviceId, epoch, ciphertext} = fields;
  return {id, at: at.toMillis(), deviceId, epoch, ciphertext};
}

function watchAdded(parcels: Query, observer: Observer<Parcel[]>): () => void {
  const unreported = new Map<string, Parcel>();
  let wasConfirmed = false;
  return onSnapshot(
    parcels,
    {includeMetadataChanges: true},
    snapshot => {
      const changes = snapshot.docChanges({includeMetadataChanges: true});
      for (const {type, doc} of changes) {
        if (type !== 'removed' && !doc.metadata.hasPendingWrites) {
          unreported.set(doc.id, toParcel(doc.id, doc.data()));
        }
      }
      // A snapshot from the cache may have gaps, which a cursor would jump.
      const isConfirmed = !snapshot.metadata.fromCache;
      if (isConfirmed && (unreported.size > 0 || !wasConfirmed)) {
        observer.next([...unreported.values()].sort((a, b) => a.at - b.at));
        unreported.clear();
      }
      wasConfirmed = isConfirmed;
    },
    error => observer.error(toCloudError(error)),
  );
}

export function parcelCalls(firestore: Firestore, auth: Auth): CloudParcels {
  const parcelsOf = (serverId: string): CollectionReference =>
    collection(firestore, 'households', serverId, 'changes');
  const parcelsSince = (serverId: string, since: number): Query =>
    query(parcelsOf(serverId), where('at', '>=', new Date(since)));

  return {
    async sendParcel(serverId, parcel) {
      await addDoc(parcelsOf(serverId), {
        ...parcel,
        authorUid: signedInUid(auth),
        at: serverTimestamp(),
      }).catch((error: FirestoreError) => {
        // The SDK sends a write again if the answer to it was lost.
        if (error.code !== 'already-exists') {
          throwCloudError(error);
        }
      });
    },

    watchParcels: (serverId, since, observer) =>
      watchAdded(parcelsSince(serverId, since), observer),
  };
}
