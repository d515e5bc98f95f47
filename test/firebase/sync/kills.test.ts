import {logUse} from '../../../src/store/stockActions';
import {eventually} from '../../support/sharing/eventually';
import {allAgree, holdsKeys} from '../../support/sharing/family';
import type {Phone} from '../../support/sharing/phone';
import {stored} from '../support/database';
import {phonesOnEmulators} from '../support/phones';

const {newPhone, annAlone, annSharing, annAndBen, invitedBy} =
  phonesOnEmulators();

interface Trial {
  victim: Phone;
  act(): void;
  isDone(): boolean;
  checkRecovery(): Promise<unknown>;
}

/** Kills after the first step, then the second, until the action outruns the kill. */
async function killAfterEachStep(newTrial: () => Promise<Trial>) {
  for (let step = 1; ; step++) {
    const {victim, act, isDone, checkRecovery} = await newTrial();
    await victim.app.writes.settled();
    victim.process.killAfterStep(step);
    act();
    await eventually(() =>
      expect(victim.process.isKilled || isDone()).toBe(true),
    );
    if (!victim.process.isKilled) {
      expect(step).toBeGreaterThan(4);
      return;
    }
    await victim.restart();
    await checkRecovery();
  }
}

const hasNothingLeft = (phone: Phone) =>
  phone.sharingKeys.length === 0 && phone.device.keychain.secrets.size === 0;

test('creating recovers from a kill after any step', () =>
  killAfterEachStep(async () => {
    const {ann, bath} = await annAlone();
    return {
      victim: ann,
      act: () => ann.share(),
      isDone: () => ann.state === 'synced',
      async checkRecovery() {
        await ann.reaches('synced');
        await (await invitedBy(ann, 'Ben')).shows(bath, 10);
      },
    };
  }));

test('joining recovers from a kill after any step', () =>
  killAfterEachStep(async () => {
    const {ann} = await annSharing();
    const invite = await ann.invite();
    const ben = await newPhone('Ben');
    return {
      victim: ben,
      act: () => ben.join(invite),
      isDone: () => ben.state === 'synced',
      async checkRecovery() {
        // Until both keys are in the keychain, the join is undone instead.
        if (ben.device.keychain.secrets.size < 2) {
          await eventually(() => expect(hasNothingLeft(ben)).toBe(true));
          await ben.join(invite);
        }
        await allAgree(ann, ben);
        await eventually(() => expect(ann.memberNames).toEqual(['Ann', 'Ben']));
        expect(ben.app.getState().households.size).toBe(1);
      },
    };
  }));

test('removing a member recovers from a kill after any step', () =>
  killAfterEachStep(async () => {
    const {ann, ben, bath} = await annAndBen();
    return {
      victim: ann,
      act: () => ann.remove(ben),
      isDone: () => ann.device.keychain.secrets.size === 3,
      async checkRecovery() {
        await ben.reaches('removed');
        await holdsKeys(ann, 2);
        logUse(ann.app, bath);
        await (await invitedBy(ann, 'Cat')).shows(bath, 9);
      },
    };
  }));

test('leaving recovers from a kill after any step', () =>
  killAfterEachStep(async () => {
    const {ann, ben, bath} = await annAndBen();
    return {
      victim: ben,
      act: () => ben.leave(),
      isDone: () => hasNothingLeft(ben),
      async checkRecovery() {
        await eventually(() => expect(hasNothingLeft(ben)).toBe(true));
        await holdsKeys(ann, 2);
        await ben.shows(bath, 10);
      },
    };
  }));

test('stopping sharing recovers from a kill after any step', () =>
  killAfterEachStep(async () => {
    const {ann, ben} = await annAndBen();
    const path = `households/${ann.sharing.serverId}`;
    return {
      victim: ann,
      act: () => ann.leave(),
      isDone: () => hasNothingLeft(ann),
      async checkRecovery() {
        await eventually(() => expect(hasNothingLeft(ann)).toBe(true));
        await ben.reaches('removed');
        expect(await stored(path)).toBeUndefined();
      },
    };
  }));
