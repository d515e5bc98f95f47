import type {Page} from '@playwright/test';
import {
  button,
  choose,
  expect,
  fill,
  onboard,
  openTab,
  restart,
  tap,
  test,
} from './support/phone';

const strip = (phone: Page) => button(phone, /switch home$/);

async function reminderTitled(phone: Page, title: string) {
  const found = await phone.waitForFunction(wanted => {
    const {reminders} = window.phone.conditions.getState();
    return reminders.find(reminder => reminder.title === wanted);
  }, title);
  return found.jsonValue();
}

async function nameHome(phone: Page, action: string, name: string) {
  await strip(phone).click();
  await tap(phone, action);
  await fill(phone, 'Home name', name);
  await tap(phone, 'Save');
}

// The Harbour flat has just turned low, and the Garden flat is on show.
test.beforeEach(async ({phone}) => {
  // In quiet hours, so that its reminder is still pending however long this takes.
  await phone.clock.setSystemTime('2027-03-10T22:00Z');
  await onboard(phone, 'Shower room', 5);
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
  await choose(phone, /^Harbour flat.*low$/);

  await expect(button(phone, /^Check off Shower room/)).toBeVisible();
});

test('a reminder takes a host to the room in the other flat', async ({
  phone,
}) => {
  const reminder = await reminderTitled(
    phone,
    'Harbour flat: Shower room is low',
  );
  await restart(phone);
  await expect(strip(phone)).toContainText('Garden flat');

  await phone.evaluate(target => window.phone.tapReminder(target), reminder);

  await expect(phone.getByRole('heading', {name: 'Shower room'})).toBeVisible();
});

test('a host moves a flat to a new phone with a backup', async ({
  phone,
  openPhone,
}) => {
  await openTab(phone, 'Settings');
  const download = phone.waitForEvent('download');
  await tap(phone, /^Back up this home/);
  const backupPath = await (await download).path();

  const newPhone = await openPhone('b');
  await tap(newPhone, 'Restore a backup');
  const chooser = newPhone.waitForEvent('filechooser');
  await tap(newPhone, 'Choose a file');
  await (await chooser).setFiles(backupPath);
  await tap(newPhone, 'Restore');

  await expect(button(newPhone, /^Guest suite, 12 rolls/)).toBeVisible();
});
