import {claimItem} from '../../../src/store/listActions';
import {addPurchase} from '../../../src/store/purchaseActions';
import {logUse} from '../../../src/store/stockActions';
import {familyOnScreen, sees, until} from '../../support/sharing/screens';
import {itemsIn, listedIn} from '../../support/shopping';
import {openTab, settle, tap} from '../../support/user';

const {openAsMember, openAsOwnerWithBen} = familyOnScreen();

/** Ben, on screen, has joined Ann's household, whose main bath is low. */
async function openBensList() {
  const {app, ann, bath} = await openAsMember();
  await settle(() => logUse(ann.app, bath, 8));
  await until(() => expect(listedIn(app)).toEqual(['Main bath']));
  await openTab('List');
  const claimantAtAnns = () =>
    ann.home.members.get(itemsIn(ann.app)[0].claimedBy)?.displayName;
  return {app, ann, bath, claimantAtAnns};
}

test('my claim reaches the other phone', async () => {
  const {claimantAtAnns} = await openBensList();
  await tap("I'm buying this: Main bath");
  await until(() => expect(claimantAtAnns()).toBe('Ben'));
});

test('I can take my claim back', async () => {
  const {app} = await openBensList();
  await tap("I'm buying this: Main bath");
  await tap('Never mind: Main bath');
  expect(itemsIn(app)[0].claimedBy).toBeUndefined();
});

test('someone else’s claim shows with their name', async () => {
  const {ann} = await openBensList();
  await settle(() => claimItem(ann.app, itemsIn(ann.app)[0], ann.sharing.uid));
  await sees('Ann is buying this');
});

test('the claim of someone who has left lapses', async () => {
  const {ben} = await openAsOwnerWithBen();
  const [loo] = ben.home.rooms.keys();
  await settle(() => logUse(ben.app, loo, 6));
  await settle(() => claimItem(ben.app, itemsIn(ben.app)[0], ben.sharing.uid));
  await openTab('List');
  await sees('Ben is buying this');

  await settle(() => ben.leave());

  await sees("I'm buying this");
});

test('the history says who bought it', async () => {
  const {ann, bath} = await openBensList();
  await settle(() =>
    addPurchase(ann.app, {roomId: bath, packs: 1, rollsPerPack: 9}),
  );
  await tap('Purchases');
  await sees(/ · by Ann$/);
});
