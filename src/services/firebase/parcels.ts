import type {Auth} from 'firebase/auth';
import {
  addDoc,
  collection,
  type CollectionReference,
  documentId,
  type Firestore,
  type FirestoreError,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type {CloudParcels, Observer, Parcel} from '../../types/cloud';
import {signedInUid} from './account';
import {throwCloudError, toCloudError} from './errors';

function toParcel(snapshot: QueryDocumentSnapshot): Parcel {
  const {at, deviceId, epoch, ciphertext} = snapshot.data();
  return {id: snapshot.id, at: at.toMillis(), deviceId, epoch, ciphertext};
}

/** Keeps the server's microseconds, where `Timestamp.fromMillis` rounds down. */
function toTimestamp(at: number): Timestamp {
  const micros = Math.round(at * 1000);
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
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
          unreported.set(doc.id, toParcel(doc));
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
    query(
      parcelsOf(serverId),
      where('at', '>=', toTimestamp(since)),
      orderBy('at'),
      orderBy(documentId()),
    );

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

    countParcels: (serverId, since) =>
      getCountFromServer(parcelsSince(serverId, since)).then(
        result => result.data().count,
        throwCloudError,
      ),

    async readParcels(serverId, {since, after, size}) {
      const start = after ? [startAfter(toTimestamp(after.at), after.id)] : [];
      const page = query(parcelsSince(serverId, since), ...start, limit(size));
      const {docs} = await getDocsFromServer(page).catch(throwCloudError);
      return docs.map(toParcel);
    },

    watchParcels: (serverId, since, observer) =>
      watchAdded(parcelsSince(serverId, since), observer),
  };
}
