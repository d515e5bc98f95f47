import {randomBytes, randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {signInAnonymously} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {connectToEmulators} from '../../../dev/emulatorsClient';

export const profile = {epoch: 1, ciphertext: 'c2VhbGVk'};

export const newCode = () => randomBytes(16).toString('base64url');

const callers: Caller[] = [];

/** Calls the functions directly, with none of the app's code in between. */
export class Caller {
  uid = '';
  private clients = connectToEmulators(randomUUID());

  constructor() {
    callers.push(this);
  }

  close() {
    return deleteApp(this.clients.auth.app);
  }

  async signIn() {
    this.uid = (await signInAnonymously(this.clients.auth)).user.uid;
  }

  /** Gives "done", the reason for a refusal, or else the error's code. */
  call(name: string, input: unknown): Promise<string> {
    const callable = httpsCallable(this.clients.functions, name);
    return callable(input).then(
      () => 'done',
      error => error.details?.reason ?? error.code,
    );
  }
}

afterEach(() => Promise.all(callers.splice(0).map(caller => caller.close())));

/** A new household with an owner and one member, and someone outside it. */
export async function newHousehold() {
  const householdId = randomUUID();
  const [owner, member, stranger] = [new Caller(), new Caller(), new Caller()];

  async function invite(code = newCode()) {
    await owner.call('createInvite', {householdId, code, epoch: 1});
    return code;
  }

  await Promise.all([owner, member, stranger].map(caller => caller.signIn()));
  await owner.call('createHousehold', {householdId, profile});
  await member.call('redeemInvite', {
    householdId,
    code: await invite(),
    profile,
  });
  const home = `households/${householdId}`;
  return {householdId, home, owner, member, stranger, invite};
}
