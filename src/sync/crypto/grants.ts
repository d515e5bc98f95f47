import * as base64 from '@stablelib/base64';
import nacl from 'tweetnacl';
import {joinBytes, type Key} from './sealing';

const {nonceLength, publicKeyLength} = nacl.box;

export function publicKeyOf(secretKey: Key): string {
  const pair = nacl.box.keyPair.fromSecretKey(base64.decode(secretKey));
  return base64.encode(pair.publicKey);
}

/** Boxes a key to one member: a one-time public key, a nonce, then the box. */
export function makeGrant(key: Key, publicKey: string): string {
  const sender = nacl.box.keyPair();
  const nonce = nacl.randomBytes(nonceLength);
  const box = nacl.box(
    base64.decode(key),
    nonce,
    base64.decode(publicKey),
    sender.secretKey,
  );
  return base64.encode(joinBytes(joinBytes(sender.publicKey, nonce), box));
}

/** Anyone can make a grant, so opening one says nothing about who did. */
export function openGrant(grant: string, secretKey: Key): Key | undefined {
  try {
    const bytes = base64.decode(grant);
    const boxStart = publicKeyLength + nonceLength;
    const key = nacl.box.open(
      bytes.subarray(boxStart),
      bytes.subarray(publicKeyLength, boxStart),
      bytes.subarray(0, publicKeyLength),
      base64.decode(secretKey),
    );
    return key ? base64.encode(key) : undefined;
  } catch {
    return undefined;
  }
}
