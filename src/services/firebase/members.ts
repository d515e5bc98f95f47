import type {Auth} from 'firebase/auth';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type QuerySnapshot,
  setDoc,
} from 'firebase/firestore';
import type {
  CloudHousehold,
  CloudMember,
  CloudMembers,
  Membership,
  Observer,
} from '../../types/cloud';
import {signedInUid} from './account';
import {throwCloudError, toCloudError} from './errors';

function toMembers(snapshot: QuerySnapshot): CloudMember[] {
  const members = snapshot.docs.map(member => {
    const {role, joinedAt, grant, profile} = member.data();
    const uid = member.id;
    return {uid, role, joinedAt: joinedAt.toMillis(), grant, profile};
  });
  return members.sort((a, b) => a.joinedAt - b.joinedAt);
}

function toMembership(member: DocumentSnapshot): Membership {
  if (member.metadata.fromCache) {
    return 'unknown';
  }
  return member.exists() ? 'member' : 'gone';
}

function watchWithMembers(
  householdRef: DocumentReference,
  observer: Observer<CloudHousehold>,
): () => void {
  let household: DocumentSnapshot | undefined;
  let members: QuerySnapshot | undefined;

  function report(): void {
    const isFromCache =
      household?.metadata.fromCache || members?.metadata.fromCache;
    if (household?.exists() && members && !isFromCache) {
      const {epoch, rotationDue, olderKeys} = household.data();
      observer.next({
        epoch,
        rotationDue,
        olderKeys,
        members: toMembers(members),
      });
    }
  }

  const stopHousehold = onSnapshot(
    householdRef,
    {includeMetadataChanges: true},
    snapshot => {
      household = snapshot;
      report();
    },
    error => observer.error(toCloudError(error)),
  );
  const stopMembers = onSnapshot(
    collection(householdRef, 'members'),
    {includeMetadataChanges: true},
    snapshot => {
      members = snapshot;
      report();
    },
    error => observer.error(toCloudError(error)),
  );
  return () => {
    stopHousehold();
    stopMembers();
  };
}

export function memberCalls(firestore: Firestore, auth: Auth): CloudMembers {
  const membersOf = (serverId: string): CollectionReference =>
    collection(firestore, 'households', serverId, 'members');
  const ownMember = (serverId: string): DocumentReference =>
    doc(membersOf(serverId), signedInUid(auth));

  return {
    isMember: async serverId =>
      getDocFromServer(ownMember(serverId)).then(
        member => member.exists(),
        throwCloudError,
      ),

    readMembers: serverId =>
      getDocsFromServer(membersOf(serverId)).then(toMembers, throwCloudError),

    watchMembership: (serverId, observer) =>
      onSnapshot(
        ownMember(serverId),
        {includeMetadataChanges: true},
        member => observer.next(toMembership(member)),
        error => observer.error(toCloudError(error)),
      ),

    watchHousehold: (serverId, observer) =>
      watchWithMembers(doc(firestore, 'households', serverId), observer),

    saveProfile: async (serverId, profile) =>
      setDoc(ownMember(serverId), {profile}, {merge: true}).catch(
        throwCloudError,
      ),
  };
}
