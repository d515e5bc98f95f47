import * as base64 from '@stablelib/base64';
import * as utf8 from '@stablelib/utf8';
import nacl from 'tweetnacl';
import {z} from 'zod';

const {keyLength, nonceLength} = nacl.secretbox;

/** 256 random bits in base64: a household key, or a member's secret key. */
export type Key = string;

export const keySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

export function newKey(): Key {
  return base64.encode(nacl.randomBytes(keyLength));
}

/** Gives a fresh nonce and then the ciphertext, in base64. */
export function seal(json: string, key: Key): string {
  const nonce = nacl.randomBytes(nonceLength);
  const box = nacl.secretbox(utf8.encode(json), nonce, base64.decode(key));
  return base64.encode(joinBytes(nonce, box));
}

/** Gives `undefined` for the wrong key, damage, or contents of another shape. */
export function unseal<Value>(
  sealed: string,
  key: Key,
  schema: z.ZodType<Value, Value>,
): Value | undefined {
  try {
    const bytes = base64.decode(sealed);
    const opened = nacl.secretbox.open(
      bytes.subarray(nonceLength),
      bytes.subarray(0, nonceLength),
      base64.decode(key),
    );
    const value: unknown = opened && JSON.parse(utf8.decode(opened));
    return z.validate(schema, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

export function joinBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const joined = new Uint8Array(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}
