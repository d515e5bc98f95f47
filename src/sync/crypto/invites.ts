import * as base64 from '@stablelib/base64';
import * as utf8 from '@stablelib/utf8';
import nacl from 'tweetnacl';
import {RuleError} from '../../domain/ruleError';
import type {EpochKey} from './keyring';

const VERSION = 1;
const CODE_BYTES = 16;

const START = /spareroll-invite:(\d+):/i;
/** The server id, code, epoch and key, and then their checksum. */
const BODY = /^([\da-f-]{36}:[\w-]{22}:\d+:[\w-]{43}=):([\w-]{8})/;

export interface Invite extends EpochKey {
  serverId: string;
  /** Shown to the server, which never sees the key. */
  code: string;
}

export function newInviteCode(): string {
  return base64.encodeURLSafe(nacl.randomBytes(CODE_BYTES)).replace('==', '');
}

/** What the QR code holds, and what is sent when an invite goes as text. */
export function inviteAsText({serverId, code, epoch, key}: Invite): string {
  const keyText = base64.encodeURLSafe(base64.decode(key));
  const fields = [serverId, code, epoch, keyText].join(':');
  return `spareroll-invite:${VERSION}:${fields}:${checksumOf(fields)}`;
}

/** Finds the invite in scanned or pasted text. */
export function readInvite(text: string): Invite {
  // Mail and messengers add line breaks, quote marks and invisible characters.
  const unwrapped = text.replace(/[^\w:=-]/g, '');
  const start = START.exec(unwrapped);
  if (!start) {
    throw new RuleError('This is not a Spareroll invite.');
  }
  if (Number(start[1]) > VERSION) {
    throw new RuleError('Update Spareroll to use this invite.');
  }
  const body = BODY.exec(unwrapped.slice(start.index + start[0].length));
  // The server cannot check the key, so a mistyped one has to be caught here.
  if (!body || checksumOf(body[1]) !== body[2]) {
    throw new RuleError(
      'Part of this invite is missing or changed. Copy all of it again.',
    );
  }
  const [serverId, code, epoch, keyText] = body[1].split(':');
  const key = base64.encode(base64.decodeURLSafe(keyText));
  return {serverId, code, epoch: Number(epoch), key};
}

function checksumOf(text: string): string {
  return base64.encodeURLSafe(nacl.hash(utf8.encode(text))).slice(0, 8);
}
