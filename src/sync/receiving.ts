import type {Parcel} from '../types/cloud';
import {yieldToScreen} from '../utils/slices';
import {packBySize} from './packing';
import type {Session} from './session';

/** A parcel bears the time of its request, so it can appear behind a later one. */
const OVERLAP = 10 * 60_000;
/** The SDK holds the thread for as long as it takes to build one snapshot. */
const PARCELS_PER_PAGE = 200;
/** The ciphertext that is opened before the screen gets a turn. */
const CHARACTERS_PER_SLICE = 20_000;

/** Reads all that is new since the cursor, and then keeps listening. */
export async function startReceiving(session: Session): Promise<void> {
  const pagedIds = await readLongBacklog(session);
  // Sending goes first, so that a first share is not echoed back while it uploads.
  // Not awaited, as a write stays pending for as long as the phone is offline.
  session.shared.outbox.idle.then(() => listenForParcels(session, pagedIds));
}

function listenForParcels(session: Session, pagedIds: Set<string>): void {
  const {cloud, shared, serverId} = session;
  session.listen<Parcel[]>(
    observer => cloud.watchParcels(serverId, since(session), observer),
    async parcels => {
      const unread = parcels.filter(parcel => !pagedIds.has(parcel.id));
      pagedIds.clear();
      await acceptInSlices(session, unread, done =>
        shared.report({progress: done / unread.length}),
      );
      shared.reportCaughtUp();
    },
  );
}

export async function retrySetAside(session: Session): Promise<void> {
  const {shared} = session;
  if (shared.inbox.setAsideKeys.size > 0) {
    await acceptInSlices(session, await shared.inbox.readSetAside());
    shared.publish();
  }
}

function since({shared}: Session): number {
  return Math.max(0, shared.inbox.cursor.at - OVERLAP);
}

/** Reads page by page what is too much for one snapshot. Gives the ids read. */
async function readLongBacklog(session: Session): Promise<Set<string>> {
  const {cloud, shared, serverId} = session;
  const range = {since: since(session), size: PARCELS_PER_PAGE};
  const total = await cloud.countParcels(serverId, range.since);
  const ids = new Set<string>();
  let page: Parcel[] = [];
  let hasMore = total > PARCELS_PER_PAGE;

  while (hasMore && !session.hasEnded) {
    page = await cloud.readParcels(serverId, {...range, after: page.at(-1)});
    await acceptInSlices(session, page, done =>
      shared.report({progress: Math.min(1, (ids.size + done) / total)}),
    );
    page.forEach(parcel => ids.add(parcel.id));
    hasMore = page.length === PARCELS_PER_PAGE;
  }
  return ids;
}

/** `onPause` hears how many are done, each time that the screen gets a turn. */
async function acceptInSlices(
  session: Session,
  parcels: Parcel[],
  onPause?: (done: number) => void,
): Promise<void> {
  // An empty slice still records the time of the sync.
  const [first = [], ...rest] = packBySize(
    parcels,
    parcel => parcel.ciphertext.length,
    CHARACTERS_PER_SLICE,
  );
  let done = 0;
  for (const slice of [first, ...rest]) {
    if (rest.length > 0) {
      onPause?.(done);
      await yieldToScreen();
    }
    if (session.hasEnded) {
      return;
    }
    await session.shared.inbox.accept(slice, session.keyring);
    done += slice.length;
  }
}
