import {addRoom, deleteRoom} from '../../src/store/roomActions';
import {logUse} from '../../src/store/stockActions';
import {eventually} from '../support/sharing/eventually';
import {allAgree, phonesOnFakeServer} from '../support/sharing/family';
import {addLongLog} from '../support/store';

const {annAlone, invitedBy} = phonesOnFakeServer();

/** Ann's app is killed with only the first parts of her home in the outbox. */
async function killedWhileSharing() {
  const {ann, bath} = await annAlone();
  const attic = addRoom(ann.app, {name: 'Attic', rolls: 0, threshold: 0});
  addLongLog(ann.app, attic, 2000);
  await ann.app.writes.settled();
  ann.app.subscribe(() => {
    ann.process.isKilled ||= ann.sharing?.waiting === 4;
  });
  ann.share();
  await eventually(() => expect(ann.process.isKilled).toBe(true));
  ann.setOnline(false);
  await ann.restart();
  return {ann, bath, attic};
}

test('a log made while the home is being packed arrives', async () => {
  const {ann, bath} = await annAlone();
  const stop = ann.app.subscribe(() => {
    if (ann.sharing?.waiting === 1) {
      stop();
      logUse(ann.app, bath);
    }
  });

  ann.share();
  await ann.reaches('synced');

  await (await invitedBy(ann, 'Ben')).shows(bath, 9);
});

test('an undo made while the home is being packed arrives', async () => {
  const {ann, bath} = await annAlone();
  const undo = logUse(ann.app, bath);
  const stop = ann.app.subscribe(() => {
    if (ann.sharing?.waiting === 1) {
      stop();
      undo();
    }
  });

  ann.share();
  await ann.reaches('synced');

  await (await invitedBy(ann, 'Ben')).shows(bath, 10);
});

test('a room deleted after a kill part-way through packing stays deleted', async () => {
  const {ann, bath, attic} = await killedWhileSharing();
  deleteRoom(ann.app, attic);

  ann.setOnline(true);
  await ann.reaches('synced');

  const ben = await invitedBy(ann, 'Ben');
  await allAgree(ann, ben);
  expect([...ben.home.logs.keys()]).toEqual([bath]);
});
