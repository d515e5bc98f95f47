import {signOut} from 'firebase/auth';
import {handOver} from '../../../src/store/sharingActions';
import {isOwner} from '../../../src/store/sharingSelectors';
import {logUse} from '../../../src/store/stockActions';
import {backgroundWork} from '../../support/runningStore';
import {eventually} from '../../support/sharing/eventually';
import {allAgree, holdsKeys} from '../../support/sharing/family';
import {phonesOnEmulators} from '../support/phones';

const {annSharing, annAndBen, invitedBy, newPhone} = phonesOnEmulators();

test('a member learns of their removal with no further write', async () => {
  const {ann, ben} = await annAndBen();

  ann.remove(ben);

  await ben.reaches('removed');
});

test('a member who was removed while the app was closed learns of it at the next start', async () => {
  const {ann, ben} = await annAndBen();
  await ben.kill();
  ann.remove(ben);
  await holdsKeys(ann, 2);

  await ben.start();

  await ben.reaches('removed');
});

test('a removed member who is invited back carries on with their copy', async () => {
  const {ann, ben, bath} = await annAndBen();
  const copy = ben.home.id;
  ann.remove(ben);
  await ben.reaches('removed');
  await holdsKeys(ann, 2);
  logUse(ben.app, bath);

  await ben.join(await ann.invite());

  await allAgree(ann, ben);
  expect(ben.home.id).toBe(copy);
});

test('after a hand-over, the new owner can remove the old one', async () => {
  const {ann, ben} = await annAndBen();
  await handOver(ann.app, ann.home.id, ben.sharing.uid!);
  await eventually(() => expect(isOwner(ben.sharing)).toBe(true));

  ben.remove(ann);

  await ann.reaches('removed');
});

test('someone who left offline and was then made the owner passes it on', async () => {
  const {ann, ben} = await annAndBen();
  const bensUid = ben.sharing.uid!;
  ben.setOnline(false);
  ben.leave();
  await handOver(ann.app, ann.home.id, bensUid);

  ben.setOnline(true);

  await eventually(() =>
    expect(ann.sharing.members).toMatchObject([
      {displayName: 'Ann', role: 'owner'},
    ]),
  );
});

test('a phone that lost its account sends its logs after a new invite', async () => {
  const {ann, ben, bath} = await annAndBen();
  await signOut(ben.cloud.clients!.auth);
  logUse(ben.app, bath);
  await ben.reaches('needsInvite');

  await ben.join(await ann.invite());

  await ann.shows(bath, 9);
});

test('a log that was on its way when the account was lost is sent after a new invite', async () => {
  const {ann, ben, bath} = await annAndBen();
  ben.setOnline(false);
  logUse(ben.app, bath);
  await backgroundWork();
  await signOut(ben.cloud.clients!.auth);
  ben.setOnline(true);
  await ben.reaches('needsInvite');

  await ben.join(await ann.invite());

  await ann.shows(bath, 9);
});

test('a phone that lost its keys follows the next rotation after a new invite', async () => {
  const {ann, ben, bath} = await annAndBen();
  ben.device.keychain.secrets.clear();
  await ben.restart();
  await ben.reaches('needsInvite');
  await ben.join(await ann.invite());

  ann.remove(await invitedBy(ann, 'Cat'));
  logUse(ann.app, bath);

  await ben.shows(bath, 9);
});

test("the server's reason for refusing an invite reaches the user", async () => {
  const {ann} = await annSharing();
  const invite = await ann.invite();
  await (await newPhone('Ben')).join(invite);

  await expect((await newPhone('Cat')).join(invite)).rejects.toThrow(
    'This invite has already been used. Ask for a new one.',
  );
});
