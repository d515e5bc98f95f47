import {randomUUID} from 'node:crypto';
import {Caller, profile, newHousehold} from '../support/callers';
import {seed, stored, dumpOf} from '../support/database';

let householdId: string, home: string;
let owner: Caller, member: Caller, stranger: Caller;

beforeEach(async () => {
  ({householdId, home, owner, member, stranger} = await newHousehold());
});

describe.each([
  'createHousehold',
  'deleteHousehold',
  'createInvite',
  'redeemInvite',
  'removeMember',
  'transferOwnership',
  'rotateKey',
])('%s', name => {
  test('refuses a caller who is not signed in', async () => {
    const outcome = await new Caller().call(name, {householdId});
    expect(outcome).toBe('functions/unauthenticated');
  });

  test('refuses a call with no input', async () => {
    expect(await owner.call(name, null)).toBe('functions/invalid-argument');
  });
});

describe('createHousehold', () => {
  const create = (caller: Caller, input = {}) =>
    caller.call('createHousehold', {householdId, profile, ...input});

  test('makes the caller the owner', async () => {
    expect(await stored(`${home}/members/${owner.uid}`)).toMatchObject({
      role: 'owner',
      profile,
    });
  });

  test('changes nothing when called twice', async () => {
    const before = await dumpOf(householdId);
    expect(await create(owner)).toBe('done');
    expect(await dumpOf(householdId)).toEqual(before);
  });

  test("refuses the id of someone else's household", async () => {
    expect(await create(stranger)).toBe('notOwner');
  });

  test('refuses a plaintext field', async () => {
    const outcome = await create(owner, {name: 'Home'});
    expect(outcome).toBe('functions/invalid-argument');
  });

  test("refuses an owner's 21st household", async () => {
    for (let owned = 1; owned < 20; owned++) {
      expect(await create(owner, {householdId: randomUUID()})).toBe('done');
    }
    const outcome = await create(owner, {householdId: randomUUID()});
    expect(outcome).toBe('tooManyHouseholds');
  });
});

describe('deleteHousehold', () => {
  const remove = (caller: Caller, input = {}) =>
    caller.call('deleteHousehold', {householdId, ...input});

  test('leaves no member, invite or change behind', async () => {
    await seed({[`${home}/changes/one`]: {epoch: 1}});
    await remove(owner);
    expect(await dumpOf(householdId)).toEqual({});
  });

  test('succeeds when called twice', async () => {
    await remove(owner);
    expect(await remove(owner)).toBe('done');
  });

  test('refuses a member who is not the owner', async () => {
    expect(await remove(member)).toBe('notOwner');
  });

  test('refuses an id that is not a uuid', async () => {
    const outcome = await remove(owner, {
      householdId: `${householdId}/members`,
    });
    expect(outcome).toBe('functions/invalid-argument');
  });
});
