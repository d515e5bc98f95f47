import {
  collection,
  documentId,
  type Firestore,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  type Query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import type {CloudBacklog} from '../../types/cloud';
import {throwCloudError} from './errors';
import {toParcel} from './parcels';

/** Keeps the server's microseconds, where `Timestamp.fromMillis` rounds down. */
function toTimestamp(at: number): Timestamp {
  const micros = Math.round(at * 1000);
  return new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
}

/** On Firestore Lite: the full client takes longer to cache a parcel than the app to open it. */
export function backlogCalls(firestore: Firestore): CloudBacklog {
  const parcelsSince = (serverId: string, since: number): Query =>
    query(
      collection(firestore, 'households', serverId, 'changes'),
      where('at', '>=', new Date(since)),
      orderBy('at'),
      orderBy(documentId()),
    );

  return {
    countParcels: (serverId, since) =>
      getCount(parcelsSince(serverId, since)).then(
        result => result.data().count,
        throwCloudError,
      ),

    async readParcels(serverId, {since, after, size}) {
      const start = after ? [startAfter(toTimestamp(after.at), after.id)] : [];
      const page = query(parcelsSince(serverId, since), ...start, limit(size));
      const {docs} = await getDocs(page).catch(throwCloudError);
      return docs.map(doc => toParcel(doc.id, doc.data()));
    },
  };
}
