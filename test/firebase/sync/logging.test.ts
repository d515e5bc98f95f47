import {logUse} from '../../../src/store/stockActions';
import {sealChanges} from '../../../src/sync/crypto/parcels';
import {toChange} from '../../../src/store/commit';
import {Timestamp} from 'firebase/firestore/lite';
import {eventually} from '../../support/sharing/eventually';
import {allAgree} from '../../support/sharing/family';
import {changeDisplayName} from '../../../src/store/sharingActions';
import {changesOf, seed} from '../support/database';
import {phonesOnEmulators} from '../support/phones';

const {annSharing, annAndBen, newPhone} = phonesOnEmulators();

const documentCount = async (serverId: string) =>
  Object.keys(await changesOf(serverId)).length;

test('check 8: a log made offline and one made online add up on both phones', async () => {
  const {ann, ben, bath} = await annAndBen();
  ann.setOnline(false);
  logUse(ann.app, bath);
  logUse(ben.app, bath);
  await ben.reaches('synced');
  await ann.shows(bath, 9);
  await ben.shows(bath, 9);

  ann.setOnline(true);

  await ann.shows(bath, 8);
  await ben.shows(bath, 8);
});

test('a log made offline is sent after a restart', async () => {
  const {ann, ben, bath} = await annAndBen();
  ann.setOnline(false);
  logUse(ann.app, bath);
  await ann.restart();

  ann.setOnline(true);

  await ben.shows(bath, 9);
});

test('a log that waits through several outages makes one document', async () => {
  const {ann, bath} = await annSharing();
  const before = await documentCount(ann.sharing.serverId);
  ann.setOnline(false);
  logUse(ann.app, bath);
  await ann.app.writes.settled();

  [true, false, true].forEach(isOnline => ann.setOnline(isOnline));
  await ann.reaches('synced');

  expect(await documentCount(ann.sharing.serverId)).toBe(before + 1);
});

test('a new display name reaches the member list of the others', async () => {
  const {ann, ben} = await annAndBen();

  changeDisplayName(ben.app, ben.home.id, 'Benjamin');

  await allAgree(ann, ben);
  await eventually(() => expect(ann.memberNames).toEqual(['Ann', 'Benjamin']));
});

test('a backlog of several pages is read whole, even with one timestamp', async () => {
  const {ann, bath} = await annSharing();
  const {serverId} = ann.sharing;
  const keyring = await ann.keyring();
  const longAgo = new Timestamp(1_700_000_000, 123_457_000);
  const backlog = Array.from({length: 450}, (_, n) => {
    const change = toChange(ann.app, ann.home, {
      events: [{id: `roll${n}`, roomId: bath, kind: 'restock', delta: 1}],
    });
    const sealed = sealChanges(keyring, serverId, [change]);
    const path = `households/${serverId}/changes/old${n}`;
    return [path, {...sealed, deviceId: 'old phone', at: longAgo}];
  });
  await seed(Object.fromEntries(backlog));

  const ben = await newPhone('Ben');
  await ben.join(await ann.invite());

  await ben.shows(bath, 460);
});
