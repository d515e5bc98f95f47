import {Timestamp} from 'firebase/firestore/lite';
import {type Caller, newCode, profile, newHousehold} from '../support/callers';
import {seed, stored, invitesTo} from '../support/database';

let householdId: string, home: string;
let owner: Caller, member: Caller, stranger: Caller;
let invite: () => Promise<string>;

beforeEach(async () => {
  ({householdId, home, owner, member, stranger, invite} = await newHousehold());
});

async function openInvite() {
  const invites = Object.entries(await invitesTo(householdId));
  const [path, {expiresAt}] = invites.find(([, each]) => !each.redeemedBy)!;
  return {path, expiresAt};
}

describe('createInvite', () => {
  const create = (caller: Caller, input = {}) =>
    caller.call('createInvite', {
      householdId,
      code: newCode(),
      epoch: 1,
      ...input,
    });

  test('makes an invite that is good for 24 hours', async () => {
    await create(owner);
    const {expiresAt} = await openInvite();
    expect((expiresAt.toMillis() - Date.now()) / 3_600_000).toBeCloseTo(24, 1);
  });

  test('does not store the code', async () => {
    const code = await invite();
    expect(JSON.stringify(await invitesTo(householdId))).not.toContain(code);
  });

  test('changes nothing when called twice', async () => {
    const code = await invite();
    const before = await invitesTo(householdId);
    expect(await create(owner, {code})).toBe('done');
    expect(await invitesTo(householdId)).toEqual(before);
  });

  test('refuses a member who is not the owner', async () => {
    expect(await create(member)).toBe('notOwner');
  });

  test('refuses a code shorter than 128 bits', async () => {
    const outcome = await create(owner, {code: '1234'});
    expect(outcome).toBe('functions/invalid-argument');
  });

  test('refuses a stale epoch', async () => {
    await seed({[home]: {epoch: 2}});
    expect(await create(owner)).toBe('staleKey');
  });

  test('refuses while a rotation is due', async () => {
    await seed({[home]: {rotationDue: true}});
    expect(await create(owner)).toBe('staleKey');
  });

  test('refuses an 11th open invite', async () => {
    for (let open = 0; open < 10; open++) {
      expect(await create(owner)).toBe('done');
    }
    expect(await create(owner)).toBe('tooManyInvites');
  });
});

describe('redeemInvite', () => {
  const redeem = (caller: Caller, code: string, input = {}) =>
    caller.call('redeemInvite', {householdId, code, profile, ...input});

  test('makes the caller a member', async () => {
    await redeem(stranger, await invite());
    expect(await stored(`${home}/members/${stranger.uid}`)).toMatchObject({
      role: 'member',
      profile,
    });
  });

  test('lets the same person try again', async () => {
    const code = await invite();
    await redeem(stranger, code);
    expect(await redeem(stranger, code)).toBe('done');
  });

  test('leaves an owner who redeems an invite the owner', async () => {
    await redeem(owner, await invite());
    expect((await stored(`${home}/members/${owner.uid}`))?.role).toBe('owner');
  });

  test('refuses a second person', async () => {
    const code = await invite();
    await redeem(member, code);
    expect(await redeem(stranger, code)).toBe('inviteUsed');
  });

  test('does not let a removed member back in with their old code', async () => {
    const code = await invite();
    await redeem(stranger, code);
    await owner.call('removeMember', {householdId, uid: stranger.uid});
    expect(await redeem(stranger, code)).toBe('inviteUsed');
  });

  test('refuses an expired code', async () => {
    const code = await invite();
    const {path} = await openInvite();
    await seed({[path]: {expiresAt: Timestamp.fromMillis(Date.now() - 1)}});
    expect(await redeem(stranger, code)).toBe('inviteExpired');
  });

  test('refuses a code that was never made', async () => {
    expect(await redeem(stranger, newCode())).toBe('inviteUnknown');
  });

  test('refuses a caller who names their own role', async () => {
    const outcome = await redeem(stranger, await invite(), {role: 'owner'});
    expect(outcome).toBe('functions/invalid-argument');
  });

  test('refuses a 21st member', async () => {
    const others = Array.from({length: 18}, (_, n) => `${home}/members/m${n}`);
    await seed(Object.fromEntries(others.map(path => [path, {profile}])));
    expect(await redeem(stranger, await invite())).toBe('tooManyMembers');
  });
});
