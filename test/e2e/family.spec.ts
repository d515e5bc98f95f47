import type {Page} from '@playwright/test';
import {
  choose,
  expect,
  expectRolls,
  fill,
  goBack,
  onboard,
  openTab,
  restart,
  showToCamera,
  tap,
  test,
} from './support/phone';

async function scanFamilyPack(phone: Page) {
  await openTab(phone, 'List');
  await tap(phone, 'Products');
  await tap(phone, 'Scan');
  await showToCamera(phone, '4006381333931');
  await fill(phone, 'Brand', 'Everyday');
  await fill(phone, 'Rolls per pack', '30');
  await fill(phone, 'Sheets per roll', '220');
  await fill(phone, 'Ply', '2');
  await fill(phone, 'Usual price', '18.99');
  await tap(phone, 'Save');
  await expect(phone.getByText('$18.99')).toBeVisible();
  await goBack(phone);
}

async function addRoom(phone: Page, kind: string, name: string, rolls: number) {
  await tap(phone, 'Add room');
  await fill(phone, 'Room name', name);
  await fill(phone, 'Rolls now', String(rolls));
  await choose(phone, kind);
  await choose(phone, 'Everyday');
  await tap(phone, 'Save');
}

async function expectOnHome(phone: Page, rollsByRoom: Record<string, number>) {
  await openTab(phone, 'Home');
  for (const [room, rolls] of Object.entries(rollsByRoom)) {
    await expectRolls(phone, room, rolls);
  }
}

// Every room is low at 4, and the main bath has one roll left.
test.beforeEach(async ({phone}) => {
  await onboard(phone, 'Downstairs', 8);
  await scanFamilyPack(phone);
  await openTab(phone, 'Home');
  await addRoom(phone, 'Bathroom', 'Main bath', 1);
});

test('a family tops up a low bathroom from its closet, and buys nothing', async ({
  phone,
}) => {
  await addRoom(phone, 'Storage', 'Closet', 20);

  await openTab(phone, 'List');
  await tap(phone, 'Move 7 from Closet to Main bath');

  await expect(phone.getByText('All stocked.')).toBeVisible();
  await expectOnHome(phone, {'Main bath': 8, Closet: 13});
});

test('a family with an empty closet buys one pack for all its rooms', async ({
  phone,
}) => {
  await addRoom(phone, 'Bathroom', 'Kids', 3);
  await addRoom(phone, 'Storage', 'Closet', 0);

  await openTab(phone, 'List');
  // The toast cannot run out while the clock is paused.
  await phone.clock.pauseAt('2027-03-10T13:00Z');
  await tap(phone, 'Check off all: Everyday');

  await expect(
    phone.getByText('Bought 1 pack of 30 for 3 rooms · $18.99'),
  ).toBeVisible();
  await phone.clock.resume();
  await restart(phone);
  await expectOnHome(phone, {'Main bath': 8, Kids: 8, Closet: 18});
});
