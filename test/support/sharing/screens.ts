import {screen, waitFor} from '@testing-library/react-native';
import {addHousehold} from '../../../src/store/householdActions';
import {
  createInvite,
  joinHousehold,
  shareHousehold,
} from '../../../src/store/sharingActions';
import {FakeCloud} from '../../fakes/cloud';
import {FakeCloudServer} from '../../fakes/cloudServer';
import {fakeServices} from '../../fakes/services';
import {renderApp} from '../renderApp';
import {homeIn} from '../store';
import {openTab, settle, tap} from '../user';
import {phonesOn} from './family';

/** Lets the phones talk until a check passes. A slow machine only waits longer. */
export function until(check: () => unknown) {
  return waitFor(check, {timeout: 30_000});
}

export function sees(text: string | RegExp) {
  return until(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

export function seesLabel(label: string | RegExp) {
  return until(() => expect(screen.getByLabelText(label)).toBeOnTheScreen());
}

export async function openHousehold() {
  await openTab('Settings');
  await tap(/^Household,/);
}

/** One phone with the real screens, and others without, on one fake server. */
export function familyOnScreen() {
  let server: FakeCloudServer;
  beforeEach(() => {
    server = new FakeCloudServer();
  });
  const {newPhone, annSharing} = phonesOn(() => new FakeCloud(server));

  async function openFreshInstall() {
    const cloud = new FakeCloud(server);
    const services = fakeServices({loadCloud: cloud.load});
    return {...(await renderApp({services})), cloud};
  }

  async function openPrivateHome() {
    const phone = await openFreshInstall();
    await settle(() =>
      addHousehold(phone.app, 'Flat', {name: 'Loo', rolls: 7, threshold: 2}),
    );
    return phone;
  }

  /** Ann, on screen, shares her flat. */
  async function openAsOwner() {
    const phone = await openPrivateHome();
    await settle(() => shareHousehold(phone.app, homeIn(phone.app).id, 'Ann'));
    await seesLabel(/^Up to date/);
    return phone;
  }

  async function openAsOwnerWithBen() {
    const ben = await newPhone('Ben');
    const phone = await openAsOwner();
    await settle(async () => {
      await ben.join(await createInvite(phone.app, homeIn(phone.app).id));
      await ben.reaches('synced');
    });
    return {...phone, ben};
  }

  /** Ben, on screen, has joined Maple Street, which Ann owns. */
  async function openAsMember() {
    const {ann, bath} = await annSharing();
    const phone = await openFreshInstall();
    await settle(async () =>
      joinHousehold(phone.app, await ann.invite(), 'Ben'),
    );
    await seesLabel(/^Up to date/);
    return {...phone, ann, bath};
  }

  return {
    newPhone,
    annSharing,
    openFreshInstall,
    openPrivateHome,
    openAsOwner,
    openAsOwnerWithBen,
    openAsMember,
  };
}
