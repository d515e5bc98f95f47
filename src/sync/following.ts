import {
  CloudError,
  failedWith,
  type CloudHousehold,
  type CloudMember,
  type Membership,
} from '../types/cloud';
import {sealChanges} from './crypto/parcels';
import {openProfile, sealProfile} from './crypto/profiles';
import {completeKeyring, makeRotation} from './crypto/rotation';
import type {Route} from './outbox';
import {describeProblem} from './problems';
import {retrySetAside, startReceiving} from './receiving';
import type {Session} from './session';
import {saveKeyring} from './storedKeyring';

/** Follows the household's members and keys, and sends and receives under them. */
export function followHousehold(session: Session): void {
  const {cloud, serverId, uid} = session;
  let isReceiving = false;

  // After a removal, the other listeners may stay silent until the next write.
  session.listen<Membership>(
    observer => cloud.watchMembership(serverId, observer),
    membership => handleMembership(session, membership),
  );
  session.listen<CloudHousehold>(
    observer => cloud.watchHousehold(serverId, observer),
    async household => {
      const me = household.members.find(member => member.uid === uid);
      // A rotation reaches the household and its members a moment apart.
      if (me?.grant.epoch !== household.epoch) {
        return;
      }
      await takeNewKeys(session, household, me);
      if (session.hasEnded) {
        return;
      }
      await handleHousehold(session, household, me);
      if (!isReceiving) {
        isReceiving = true;
        await startReceiving(session);
      }
    },
  );
}

function handleMembership(session: Session, membership: Membership): void {
  if (membership === 'gone') {
    session.end('removed');
  } else if (membership === 'unknown') {
    const problem = describeProblem(new CloudError('unreachable'));
    session.shared.report({problem});
  } else {
    session.shared.report({problem: undefined});
  }
}

async function takeNewKeys(
  session: Session,
  household: CloudHousehold,
  me: CloudMember,
): Promise<void> {
  const keyring = completeKeyring(session.keyring, household, me.grant);
  if (keyring) {
    const {keychain} = session.shared.host.services;
    await saveKeyring(keychain, session.serverId, keyring, session.keyring);
    session.keyring = keyring;
  } else {
    session.end('needsInvite');
  }
}

async function handleHousehold(
  session: Session,
  household: CloudHousehold,
  me: CloudMember,
): Promise<void> {
  const {shared, keyring} = session;
  const members = household.members.map(member => ({
    uid: member.uid,
    role: member.role,
    joinedAt: member.joinedAt,
    displayName: openProfile(keyring, member)?.displayName,
  }));
  shared.updateLink({phase: 'member', members});

  if (household.rotationDue) {
    shared.outbox.setRoute(undefined);
    await rotateKey(session, household);
  } else {
    shared.outbox.setRoute(routeThrough(session));
    refreshProfile(session, me);
  }
  await retrySetAside(session);
}

async function rotateKey(
  {cloud, serverId, keyring}: Session,
  household: CloudHousehold,
): Promise<void> {
  try {
    await cloud.rotateKey(serverId, makeRotation(keyring, household));
  } catch (error) {
    // Another phone won, or the members changed. The listener will tell which.
    if (!failedWith(error, 'staleKey')) {
      throw error;
    }
  }
}

function routeThrough(session: Session): Route {
  const {cloud, serverId, keyring, shared} = session;
  return {
    send: changes =>
      cloud.sendParcel(serverId, {
        ...sealChanges(keyring, serverId, changes),
        deviceId: shared.link.deviceId,
      }),
    onFailure: error => session.fail(error),
  };
}

function refreshProfile(session: Session, me: CloudMember): void {
  const {cloud, serverId, keyring, shared} = session;
  const {displayName} = shared.link;
  if (openProfile(keyring, me)?.displayName !== displayName) {
    // Not awaited, as it stays pending for as long as the phone is offline.
    cloud
      .saveProfile(serverId, sealProfile(keyring, me.uid, displayName))
      .catch(error => session.fail(error));
  }
}
