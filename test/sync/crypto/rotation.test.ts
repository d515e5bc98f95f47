import {makeGrant, publicKeyOf} from '../../../src/sync/crypto/grants';
import {
  newestKey,
  newKeyring,
  type Keyring,
} from '../../../src/sync/crypto/keyring';
import {sealProfile} from '../../../src/sync/crypto/profiles';
import {completeKeyring, makeRotation} from '../../../src/sync/crypto/rotation';
import {newKey, seal} from '../../../src/sync/crypto/sealing';
import type {CloudMember, Rotation} from '../../../src/types/cloud';

const ann = newKeyring();
const ben = newKeyring(newestKey(ann));

function member(uid: string, keyring: Keyring): CloudMember {
  const profile = sealProfile(keyring, uid, 'Name');
  const grant = {epoch: 1, ciphertext: ''};
  return {uid, role: 'member', joinedAt: 0, grant, profile};
}

function annRotatesFor(...members: CloudMember[]) {
  return makeRotation(ann, {
    epoch: 1,
    rotationDue: true,
    olderKeys: '',
    members,
  });
}

function keysAfter(rotation: Rotation, uid: string, keyring: Keyring) {
  const {epoch, olderKeys, grants} = rotation;
  const household = {epoch, olderKeys, rotationDue: false, members: []};
  const grant = {epoch, ciphertext: grants[uid]};
  return completeKeyring(keyring, household, grant)?.keys;
}

test('every member takes the same new key from their grant', () => {
  const rotation = annRotatesFor(member('ann', ann), member('ben', ben));

  const annsKeys = keysAfter(rotation, 'ann', ann);

  expect(annsKeys?.size).toBe(2);
  expect(keysAfter(rotation, 'ben', ben)).toEqual(annsKeys);
});

test("someone who is out gets nothing from another's grant", () => {
  const rotation = annRotatesFor(member('ann', ann));
  expect(keysAfter(rotation, 'ann', ben)).toBeUndefined();
});

test('someone invited with the new key gets the older one too', () => {
  const rotation = annRotatesFor(member('ann', ann));
  const annsKeys = keysAfter(rotation, 'ann', ann)!;

  const cat = newKeyring({epoch: 2, key: annsKeys.get(2)!});

  expect(keysAfter(rotation, 'cat', cat)).toEqual(annsKeys);
});

test('a member whom the server made up gets an empty grant', () => {
  const rotation = annRotatesFor(member('spy', newKeyring()));
  expect(rotation.grants).toEqual({spy: ''});
});

test('a profile that was copied to another member earns an empty grant', () => {
  const rotation = annRotatesFor({...member('ben', ben), uid: 'cat'});
  expect(rotation.grants).toEqual({cat: ''});
});

test('a key that the server made up is not taken', () => {
  const serversKey = newKey();
  const forged = {
    epoch: 2,
    olderKeys: seal(JSON.stringify([[1, newKey()]]), serversKey),
    grants: {ben: makeGrant(serversKey, publicKeyOf(ben.secretKey))},
  };
  expect(keysAfter(forged, 'ben', ben)).toBeUndefined();
});
