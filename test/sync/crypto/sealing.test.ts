import {z} from 'zod';
import {newKeyring, sealWith} from '../../../src/sync/crypto/keyring';
import {openChanges, sealChanges} from '../../../src/sync/crypto/parcels';
import {newKey, seal, unseal} from '../../../src/sync/crypto/sealing';
import type {Change} from '../../../src/types/change';

const key = newKey();

test('sealed text opens with its key, accents and emoji included', () => {
  const sealed = seal('"Gäste 🧻"', key);
  expect(unseal(sealed, key, z.string())).toBe('Gäste 🧻');
});

test('the same text is sealed differently each time', () => {
  expect(seal('"bath"', key)).not.toBe(seal('"bath"', key));
});

test.each([
  ['another key', seal('"bath"', newKey())],
  ['a piece missing', seal('"bath"', key).slice(4)],
  ['text that is not base64', '*'],
  ['nothing in it', ''],
  ['contents of another shape', seal('7', key)],
])('nothing opens with %s', (_what, sealed) => {
  expect(unseal(sealed, key, z.string())).toBeUndefined();
});

describe('a parcel', () => {
  const keyring = newKeyring();
  const change: Change = {
    version: 1,
    id: 'undo',
    records: [],
    events: [],
    deletions: [{id: 'roll'}],
  };

  test('gives back its changes', () => {
    const parcel = sealChanges(keyring, 'home', [change]);
    expect(openChanges(keyring, 'home', parcel)).toEqual([change]);
  });

  test('does not open in another household', () => {
    const parcel = sealChanges(keyring, 'home', [change]);
    expect(openChanges(keyring, 'cabin', parcel)).toBeUndefined();
  });

  test('does not open if a newer version of the app wrote it', () => {
    const contents = {serverId: 'home', changes: [{...change, version: 2}]};
    const parcel = sealWith(keyring, JSON.stringify(contents));
    expect(openChanges(keyring, 'home', parcel)).toBeUndefined();
  });
});
