import {addHousehold} from '../../../src/store/householdActions';
import {addRoom} from '../../../src/store/roomActions';
import {FakeCloud} from '../../fakes/cloud';
import {FakeCloudServer} from '../../fakes/cloudServer';
import {eventually} from './eventually';
import {Phone, type CloudAccess} from './phone';

/** Makes phones for the tests of a file, and switches them off after each. */
export function phonesOn<Access extends CloudAccess>(newAccess: () => Access) {
  const phones: Phone[] = [];
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.kill())));

  async function newPhone(name: string) {
    const phone = new Phone(name, newAccess());
    phones.push(phone);
    await phone.start();
    return phone;
  }

  /** Ann has a private household with 10 rolls in its main bath. */
  async function annAlone() {
    const ann = await newPhone('Ann');
    addHousehold(ann.app, 'Maple Street');
    const bath = addRoom(ann.app, {name: 'Main bath', rolls: 10, threshold: 4});
    await ann.app.writes.settled();
    return {ann, bath};
  }

  async function annSharing() {
    const {ann, bath} = await annAlone();
    ann.share();
    await ann.reaches('synced');
    return {ann, bath};
  }

  async function invitedBy(owner: Phone, name: string) {
    const phone = await newPhone(name);
    await phone.join(await owner.invite());
    await allAgree(owner, phone);
    await eventually(() => expect(owner.memberNames).toContain(name));
    return phone;
  }

  async function annAndBen() {
    const {ann, bath} = await annSharing();
    return {ann, ben: await invitedBy(ann, 'Ben'), bath};
  }

  return {phones, newPhone, annAlone, annSharing, invitedBy, annAndBen};
}

/** The phones of each test share one new fake server. */
export function phonesOnFakeServer() {
  let server: FakeCloudServer;
  beforeEach(() => {
    server = new FakeCloudServer();
  });
  return phonesOn(() => new FakeCloud(server));
}

export function allAgree(first: Phone, ...others: Phone[]) {
  return eventually(() => {
    for (const phone of [first, ...others]) {
      expect(phone.state).toBe('synced');
      expect(phone.contents).toEqual(first.contents);
    }
  });
}

export function holdsKeys(phone: Phone, count: number) {
  return eventually(async () =>
    expect((await phone.keyring()).keys.size).toBe(count),
  );
}
