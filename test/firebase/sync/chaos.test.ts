import {randomInt, randomLcg} from 'd3-random';
import {serverTimestamp} from 'firebase/firestore/lite';
import {editRoom} from '../../../src/store/roomActions';
import {retrySync} from '../../../src/store/sharingActions';
import {logRestock, logUse} from '../../../src/store/stockActions';
import {allAgree} from '../../support/sharing/family';
import type {Phone} from '../../support/sharing/phone';
import {changesOf, seed} from '../support/database';
import {phonesOnEmulators} from '../support/phones';

const {annAndBen, invitedBy} = phonesOnEmulators();

const STEPS = 120;

test.each([1, 2, 3])(
  'three phones with outages, restarts, repeats and wrong clocks end in one state with no log lost (seed %i)',
  async seedNumber => {
    const random = randomInt.source(randomLcg(seedNumber));
    const pick = <Item>(items: Item[]) => items[random(items.length)()];
    const {ann, ben, bath} = await annAndBen();
    logRestock(ann.app, bath, 290);
    const cat = await invitedBy(ann, 'Cat');
    await allAgree(ann, ben, cat);
    let rolls = 300;

    function useRoll(phone: Phone) {
      logUse(phone.app, bath);
      rolls -= 1;
    }

    function restock(phone: Phone) {
      logRestock(phone.app, bath, 3);
      rolls += 3;
    }

    function catchUp(phone: Phone) {
      phone.setOnline(true);
      return phone.reaches('synced');
    }

    async function repeatParcel(phone: Phone, step: number) {
      const [path, parcel] = pick(
        Object.entries(await changesOf(phone.sharing.serverId)),
      );
      await seed({[`${path}-${step}`]: {...parcel, at: serverTimestamp()}});
    }

    const happenings: ((phone: Phone, step: number) => unknown)[] = [
      useRoll,
      useRoll,
      useRoll,
      restock,
      catchUp,
      catchUp,
      repeatParcel,
      phone => logUse(phone.app, bath)(),
      (phone, step) => editRoom(phone.app, bath, {name: `Bath ${step}`}),
      phone => phone.setOnline(!phone.device.network.isOnline),
      phone => phone.restart(),
      phone => retrySync(phone.app, phone.home.id),
      phone => phone.device.clock.advance({days: pick([-400, -1, 1, 400])}),
    ];
    for (let step = 0; step < STEPS; step++) {
      await pick(happenings)(pick([ann, ben, cat]), step);
    }
    [ann, ben, cat].forEach(phone => phone.setOnline(true));

    await allAgree(ann, ben, cat);
    await ann.shows(bath, rolls);
  },
);
