import {screen} from '@testing-library/react-native';
import {claimItem} from '../../../src/store/listActions';
import {addPurchase} from '../../../src/store/purchaseActions';
import {joinHousehold} from '../../../src/store/sharingActions';
import {logUse} from '../../../src/store/stockActions';
import {FakeCloud} from '../../fakes/cloud';
import {fakeServices} from '../../fakes/services';
import {renderApp} from '../../support/renderApp';
import {eventually} from '../../support/sharing/eventually';
import {phonesOnFakeServer} from '../../support/sharing/family';
import {itemsIn, listedIn, purchasesIn} from '../../support/shopping';
import {openTab, settle, tap} from '../../support/user';

const {annSharing} = phonesOnFakeServer();

const until = (check: () => unknown) => settle(() => eventually(check));

/** Ben, on screen, has joined Ann's household, whose main bath is low. */
async function openBensList() {
  const {ann, bath} = await annSharing();
  logUse(ann.app, bath, 8);
  const cloud = new FakeCloud(ann.cloud.server);
  const {app} = await renderApp({
    services: fakeServices({loadCloud: cloud.load}),
  });
  await settle(async () => joinHousehold(app, await ann.invite(), 'Ben'));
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
  const {app, ann} = await openBensList();
  claimItem(ann.app, itemsIn(ann.app)[0], ann.sharing.uid);
  await until(() => expect(itemsIn(app)[0].claimedBy).toBeDefined());
  expect(screen.getByText('Ann is buying this')).toBeOnTheScreen();
});

test('the history says who bought it', async () => {
  const {app, ann, bath} = await openBensList();
  addPurchase(ann.app, {roomId: bath, packs: 1, rollsPerPack: 9});
  await until(() => expect(purchasesIn(app)).toHaveLength(1));
  await tap('Purchases');
  expect(screen.getByText(/ · by Ann$/)).toBeOnTheScreen();
});
