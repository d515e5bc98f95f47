import {v4 as newId} from 'uuid';
import {RuleError} from '../domain/ruleError';
import {readInvite} from '../sync/crypto/invites';
import {invite} from '../sync/inviting';
import {join} from '../sync/joining';
import {isOwner, newLink} from '../sync/links';
import {throwForUser} from '../sync/problems';
import type {SharedHousehold} from '../sync/sharedHousehold';
import {isSharingKey} from '../sync/storageKeys';
import {CloudError} from '../types/cloud';
import type {Link} from '../types/sharing';
import type {AppState, AppStore} from './appStore';
import {requireHousehold} from './commit';
import {changeSettings} from './settingsActions';

/** Works offline: the rest happens in the background, once it can. */
export function shareHousehold(
  app: AppStore,
  householdId: string,
  displayName: string,
): void {
  requireHousehold(app, householdId);
  if (!app.services.loadCloud) {
    throwForUser(new CloudError('notSetUp'));
  }
  if (!app.sync.shared.has(householdId)) {
    const serverId = newId();
    const link = newLink({
      householdId,
      serverId,
      displayName,
      phase: 'creating',
    });
    app.sync.add(link).restartWith(link);
  }
}

/** Gives the text for the QR code or a message. It holds the household's key. */
export async function createInvite(
  app: AppStore,
  householdId: string,
): Promise<string> {
  const shared = requireShared(app, householdId);
  checkNoRemovalWaits(shared.link);
  return invite(app.sync, shared).catch(throwForUser);
}

/** Refuses text that is no whole invite, without asking the server. */
export function checkInvite(text: string): void {
  readInvite(text);
}

/** Resolves once the server lets the phone in. The household then fills up. */
export async function joinHousehold(
  app: AppStore,
  inviteText: string,
  displayName: string,
): Promise<string> {
  const joining = join(app.sync, readInvite(inviteText), displayName);
  const householdId = await joining.catch(throwForUser);
  changeSettings(app, {activeHouseholdId: householdId});
  return householdId;
}

export function changeDisplayName(
  app: AppStore,
  householdId: string,
  displayName: string,
): void {
  const shared = requireShared(app, householdId);
  const {uid, members} = shared.link;
  shared.restartWith({
    displayName,
    members: members.map(each =>
      each.uid === uid ? {...each, displayName} : each,
    ),
  });
  shared.recordOwnName();
}

/** Works offline. Nothing more is sent until the server has removed them. */
export function removeMember(
  app: AppStore,
  householdId: string,
  uid: string,
): void {
  const shared = requireShared(app, householdId);
  if (!isOwner(shared.link)) {
    throwForUser(new CloudError('notOwner'));
  }
  if (uid === shared.link.uid) {
    throwForUser(new CloudError('ownerCannotLeave'));
  }
  shared.restartWith({removingUids: [...shared.link.removingUids, uid]});
}

export async function handOver(
  app: AppStore,
  householdId: string,
  uid: string,
): Promise<void> {
  const {link} = requireShared(app, householdId);
  checkNoRemovalWaits(link);
  const {cloud} = await app.sync.connection.signIn().catch(throwForUser);
  await cloud.transferOwnership(link.serverId, uid).catch(throwForUser);
}

/**
 * Turns a shared household into a private copy at once, offline too. A member
 * leaves. For the owner, this stops sharing for everyone.
 */
export function makePrivate(app: AppStore, householdId: string): void {
  const shared = app.sync.shared.get(householdId);
  if (shared) {
    app.sync.leave(shared.link.serverId);
  }
}

/** Someone who agreed to leave has not agreed to stop sharing for everyone. */
export function checkNotMadeOwner(
  app: AppStore,
  householdId: string,
  whenAsked: AppState,
): void {
  const before = whenAsked.sharing.get(householdId);
  const now = app.getState().sharing.get(householdId);
  if (before && now && !isOwner(before) && isOwner(now)) {
    throw new RuleError(
      'You have just become the owner. Hand over before you leave.',
    );
  }
}

/** The first step of deleting all data, which must spare `isPendingLeaveKey`. */
export function leaveAllHouseholds(app: AppStore): void {
  app.sync.leaveAll();
}

/** Such a value holds only a server id, and goes once the server has heard. */
export function isPendingLeaveKey(key: string): boolean {
  return isSharingKey(key, 'leave');
}

/** Also tries again whatever was set aside. */
export function retrySync(app: AppStore, householdId: string): void {
  const shared = requireShared(app, householdId);
  shared.report({problem: undefined});
  shared.retrier.start();
  app.sync.connection.reconnect();
}

/** The removal would void a new invite, and a former owner could not finish it. */
function checkNoRemovalWaits({removingUids}: Link): void {
  if (removingUids.length > 0) {
    throw new RuleError(
      'A member is still being removed. Try again after the next sync.',
    );
  }
}

function requireShared(app: AppStore, householdId: string): SharedHousehold {
  const shared = app.sync.shared.get(householdId);
  if (!shared) {
    throw new RuleError('This home is not shared.');
  }
  return shared;
}
