import type {Page} from '@playwright/test';
import {expect, fill, openTab, restart, tap, test} from './support/phone';

const button = (phone: Page, name: RegExp) => phone.getByRole('button', {name});
const strip = (phone: Page) => button(phone, /switch home$/);

const remindersOn = (phone: Page) =>
  phone.evaluate(() => window.phone.conditions.getState().reminders);

async function nameHome(phone: Page, action: string, name: string) {
  await strip(phone).click();
  await tap(phone, action);
  await fill(phone, 'Home name', name);
  await tap(phone, 'Save');
}

// The Harbour flat has just turned low, and the Garden flat is on show.
test.beforeEach(async ({phone}) => {
  await fill(phone, 'Room name', 'Shower room');
  await fill(phone, 'Rolls now', '5');
  await tap(phone, 'Get started');
  await nameHome(phone, 'Edit My home', 'Harbour flat');
  await tap(phone, 'Use one roll in Shower room');

  await nameHome(phone, 'Add a home', 'Garden flat');
  await tap(phone, 'Add a room');
  await fill(phone, 'Room name', 'Guest suite');
  await fill(phone, 'Rolls now', '12');
  await tap(phone, 'Save');
  await expect(button(phone, /^Guest suite, 12 rolls/)).toBeVisible();
});

test('a host with two flats shops for the one that is low', async ({phone}) => {
  await openTab(phone, 'List');
  await expect(phone.getByText('All stocked.')).toBeVisible();
  await expect(strip(phone)).toContainText('1 other home low');

  await strip(phone).click();
  await phone.getByRole('radio', {name: /^Harbour flat.*low$/}).click();

  await expect(button(phone, /^Check off Shower room/)).toBeVisible();
});

test('a reminder takes a host to the room in the other flat', async ({
  phone,
}) => {
  const [latest] = (await remindersOn(phone)).sort((a, b) => b.at - a.at);
  expect(latest.title).toMatch(/^Harbour flat: Shower room/);
  await restart(phone);
  await expect(strip(phone)).toContainText('Garden flat');

  await phone.evaluate(target => window.phone.tapReminder(target), latest);

  await expect(phone.getByRole('heading', {name: 'Shower room'})).toBeVisible();
});

test('a host moves a flat to a new phone with a backup', async ({
  phone,
  openPhone,
}) => {
  await openTab(phone, 'Settings');
  const download = phone.waitForEvent('download');
  await button(phone, /^Back up this home/).click();
  const backupPath = await (await download).path();

  const newPhone = await openPhone('b');
  await tap(newPhone, 'Restore a backup');
  const chooser = newPhone.waitForEvent('filechooser');
  await tap(newPhone, 'Choose a file');
  await (await chooser).setFiles(backupPath);
  await tap(newPhone, 'Restore');

  await expect(button(newPhone, /^Guest suite, 12 rolls/)).toBeVisible();
});
