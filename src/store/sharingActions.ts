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
import type {AppStore} from './appStore';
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
export function createInvite(
  app: AppStore,
  householdId: string,
): Promise<string> {
  return invite(app.sync, requireShared(app, householdId)).catch(throwForUser);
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
  const {serverId} = requireShared(app, householdId).link;
  const {cloud} = await app.sync.connection.signIn().catch(throwForUser);
  await cloud.transferOwnership(serverId, uid).catch(throwForUser);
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

function requireShared(app: AppStore, householdId: string): SharedHousehold {
  const shared = app.sync.shared.get(householdId);
  if (!shared) {
    throw new RuleError('This home is not shared.');
  }
  return shared;
}
