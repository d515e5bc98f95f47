import {type Caller, profile, newHousehold} from '../support/callers';
import {seed, stored} from '../support/database';

let householdId: string, home: string;
let owner: Caller, member: Caller, stranger: Caller;
let invite: () => Promise<string>;

beforeEach(async () => {
  ({householdId, home, owner, member, stranger, invite} = await newHousehold());
});

const memberDocument = ({uid}: Caller) => stored(`${home}/members/${uid}`);
const remove = (caller: Caller, uid: string) =>
  caller.call('removeMember', {householdId, uid});

describe('removeMember', () => {
  test('lets the owner remove a member', async () => {
    await remove(owner, member.uid);
    expect(await memberDocument(member)).toBeUndefined();
  });

  test('lets a member leave', async () => {
    await remove(member, member.uid);
    expect(await memberDocument(member)).toBeUndefined();
  });

  test('makes a rotation due', async () => {
    await remove(owner, member.uid);
    expect((await stored(home))?.rotationDue).toBe(true);
  });

  test('voids open invites', async () => {
    const input = {householdId, code: await invite(), profile};
    await remove(owner, member.uid);
    expect(await stranger.call('redeemInvite', input)).toBe('inviteExpired');
  });

  test('asks for no second rotation when called twice', async () => {
    await remove(owner, member.uid);
    await seed({[home]: {rotationDue: false}});
    expect(await remove(owner, member.uid)).toBe('done');
    expect((await stored(home))?.rotationDue).toBe(false);
  });

  test('refuses a member who removes someone else', async () => {
    expect(await remove(member, owner.uid)).toBe('notOwner');
  });

  test('refuses an owner who leaves', async () => {
    expect(await remove(owner, owner.uid)).toBe('ownerCannotLeave');
  });

  test('refuses an empty uid', async () => {
    expect(await remove(owner, '')).toBe('functions/invalid-argument');
  });
});

describe('transferOwnership', () => {
  const transfer = (caller: Caller, uid: unknown) =>
    caller.call('transferOwnership', {householdId, uid});

  test('swaps the two roles', async () => {
    await transfer(owner, member.uid);
    expect((await stored(home))?.ownerUid).toBe(member.uid);
    expect((await memberDocument(member))?.role).toBe('owner');
    expect((await memberDocument(owner))?.role).toBe('member');
  });

  test('succeeds when called twice', async () => {
    await transfer(owner, member.uid);
    expect(await transfer(owner, member.uid)).toBe('done');
  });

  test('refuses a member who names themselves', async () => {
    expect(await transfer(member, member.uid)).toBe('notOwner');
  });

  test('refuses to hand over to a stranger', async () => {
    expect(await transfer(owner, stranger.uid)).toBe('noSuchMember');
  });

  test('refuses a uid that is not text', async () => {
    expect(await transfer(owner, 7)).toBe('functions/invalid-argument');
  });
});

describe('rotateKey', () => {
  const rotate = (caller: Caller, input = {}) =>
    caller.call('rotateKey', {
      householdId,
      epoch: 2,
      olderKeys: 'b2xk',
      grants: {[owner.uid]: 'b25l', [member.uid]: 'dHdv'},
      ...input,
    });

  beforeEach(() => seed({[home]: {rotationDue: true}}));

  test('lets any member move the household to the next epoch', async () => {
    await rotate(member);
    expect(await stored(home)).toMatchObject({
      epoch: 2,
      olderKeys: 'b2xk',
      rotationDue: false,
    });
  });

  test('gives a member their grant', async () => {
    await rotate(owner);
    expect((await memberDocument(member))?.grant).toEqual({
      epoch: 2,
      ciphertext: 'dHdv',
    });
  });

  test('succeeds when called twice', async () => {
    await rotate(owner);
    expect(await rotate(owner)).toBe('done');
  });

  test('lets only one of two phones win', async () => {
    const outcomes = await Promise.all([
      rotate(owner),
      rotate(member, {olderKeys: 'bWluZQ=='}),
    ]);
    expect(outcomes.sort()).toEqual(['done', 'staleKey']);
  });

  test('refuses a stranger', async () => {
    expect(await rotate(stranger)).toBe('notMember');
  });

  test('refuses while no rotation is due', async () => {
    await seed({[home]: {rotationDue: false}});
    expect(await rotate(owner)).toBe('staleKey');
  });

  test('refuses to skip an epoch', async () => {
    expect(await rotate(owner, {epoch: 3})).toBe('staleKey');
  });

  test('refuses grants that leave a member out', async () => {
    const grants = {[owner.uid]: 'b25l'};
    expect(await rotate(owner, {grants})).toBe('staleKey');
  });

  test('refuses a grant for someone who is not a member', async () => {
    const grants = {[owner.uid]: '', [member.uid]: '', [stranger.uid]: ''};
    expect(await rotate(owner, {grants})).toBe('staleKey');
  });

  test('refuses a rotation without the older keys', async () => {
    const outcome = await rotate(owner, {olderKeys: ''});
    expect(outcome).toBe('functions/invalid-argument');
  });
});
