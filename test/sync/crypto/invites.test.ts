import {
  inviteAsText,
  newInviteCode,
  readInvite,
} from '../../../src/sync/crypto/invites';

const invite = {
  serverId: '3f0c9a52-6d1b-4c7e-9a33-0b8f5e2d7c41',
  code: 'Zm9yLW9uZS1wZXJzb24tXw',
  epoch: 3,
  key: 'q83v+/8AAQIDBAUGBwgJCgsMDQ4PEBESExQVFhcYGRo=',
};
const text = inviteAsText(invite);

test('a code has 128 bits', () => {
  expect(Buffer.from(newInviteCode(), 'base64url')).toHaveLength(16);
});

test.each([
  ['as it was made', text],
  ['inside a message', `Join us!\n\n${text}\nSee you soon`],
  ['wrapped over lines', text.replace(/.{40}/g, '$&\r\n')],
  ['quoted in a reply', text.replace(/.{40}/g, '$&\n> ')],
  ['with zero-width spaces', text.replace(/.{40}/g, '$&\u200b')],
  ['with a capital from the keyboard', text.replace('s', 'S')],
])('an invite is read %s', (_how, pasted) => {
  expect(readInvite(pasted)).toEqual(invite);
});

test("another app's QR code is not an invite", () => {
  expect(() => readInvite('WIFI:S:Maple Street;;')).toThrow(
    'This is not a Spareroll invite.',
  );
});

test.each([
  ['cut short', text.slice(0, -5)],
  ['mistyped in its key', text.replace('q83v', 'q83w')],
])('an invite that is %s says so', (_how, pasted) => {
  expect(() => readInvite(pasted)).toThrow(
    'Part of this invite is missing or changed. Copy all of it again.',
  );
});

test('an invite from a newer version asks for an update', () => {
  expect(() => readInvite('spareroll-invite:2:anything')).toThrow(
    'Update Spareroll to use this invite.',
  );
});
