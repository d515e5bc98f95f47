import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {allServerIds} from '../firebase/support/database';
import {keepNudging} from '../firebase/support/nudge';
import {
  expect,
  expectRolls,
  fill,
  goBack,
  onboard,
  openTab,
  restart,
  setConditions,
  tap,
  test,
} from './support/phone';

let stopNudging = () => {};
test.beforeEach(() => {
  stopNudging = keepNudging(allServerIds);
});
test.afterEach(() => stopNudging());

/** Gives the message that holds the invite. The preview "sends" it as a file. */
async function shareTenRolls(phone: Page) {
  await onboard(phone, 'Main bath', 10);
  await openTab(phone, 'Settings');
  await tap(phone, 'Household, Share this home, or join one');
  await tap(phone, 'Create shared household');
  await fill(phone, 'Your name', 'Ann');
  await tap(phone, 'Start sharing');
  await tap(phone, 'Invite');
  const [message] = await Promise.all([
    phone.waitForEvent('download'),
    tap(phone, 'Send as text'),
  ]);
  return readFile(await message.path(), 'utf8');
}

async function join(phone: Page, message: string) {
  await tap(phone, 'Join a household');
  await tap(phone, 'Paste an invite');
  await fill(phone, 'Invite', message);
  await tap(phone, 'Continue');
  await fill(phone, 'Your name', 'Ben');
  await tap(phone, 'Join');
}

test('check 8: a log made offline survives a restart and adds up with one made online', async ({
  openPhone,
}) => {
  const ann = await openPhone('a');
  const ben = await openPhone('b');
  await join(ben, await shareTenRolls(ann));
  await expectRolls(ben, 'Main bath', 10);
  await tap(ann, 'Done');
  await goBack(ann);
  await openTab(ann, 'Home');

  await setConditions(ann, {isOnline: false});
  await tap(ann, 'Use one roll in Main bath');
  await tap(ben, 'Use one roll in Main bath');
  await restart(ann);
  await expect(ann.getByText('Offline — will sync')).toBeVisible();
  await expectRolls(ann, 'Main bath', 9);
  await expectRolls(ben, 'Main bath', 9);

  await setConditions(ann, {isOnline: true});
  await expectRolls(ann, 'Main bath', 8);
  await expectRolls(ben, 'Main bath', 8);
});
