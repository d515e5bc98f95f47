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

const COUNT_TIME_LIMIT = 60_000;
/** A page of a first share can hold 20 MB. */
const PAGE_TIME_LIMIT = 10 * 60_000;

/** Neither Firestore Lite nor Android gives up on a request that gets no answer. */
function answerWithin<Answer>(
  timeLimit: number,
  request: Promise<Answer>,
): Promise<Answer> {
  return new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer')), timeLimit);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  }).catch(throwCloudError);
}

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
    async countParcels(serverId, since) {
      const request = getCount(parcelsSince(serverId, since));
      return (await answerWithin(COUNT_TIME_LIMIT, request)).data().count;
    },

    async readParcels(serverId, {since, after, size}) {
      const start = after ? [startAfter(toTimestamp(after.at), after.id)] : [];
      const page = query(parcelsSince(serverId, since), ...start, limit(size));
      const {docs} = await answerWithin(PAGE_TIME_LIMIT, getDocs(page));
      return docs.map(doc => toParcel(doc.id, doc.data()));
    },
  };
}
