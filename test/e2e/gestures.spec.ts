import type {Locator} from '@playwright/test';
import {
  button,
  expect,
  fill,
  loadSample,
  openTab,
  tap,
  test,
} from './support/phone';

/** Drags across the middle of something, from its right side to its left. */
async function slideLeft(target: Locator, distance: number) {
  const {mouse} = target.page();
  await target.hover();
  const {x, y, width, height} = await target.boundingBox();
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10 - distance, y + height / 2, {steps: 10});
  await mouse.up();
}

test('sliding along a chart reads out an earlier week', async ({phone}) => {
  await loadSample(phone);
  await openTab(phone, 'Insights');
  const chart = phone.getByRole('slider', {name: 'Rolls per week'});
  await expect(chart).toHaveAttribute('aria-valuetext', /so far/);

  await slideLeft(chart, 150);

  await expect(chart).not.toHaveAttribute('aria-valuetext', /so far/);
});

test('swiping the calendar to the left turns to the next month', async ({
  phone,
}) => {
  await loadSample(phone);
  await openTab(phone, 'Calendar');
  await tap(phone, 'Previous month');

  await slideLeft(button(phone, 'Saturday, February 6, 2027'), 150);

  await expect(button(phone, /^Today, Wednesday, March 10/)).toBeVisible();
});

test('a tap beside an open sheet closes it', async ({phone}) => {
  await loadSample(phone);
  await tap(phone, 'Move rolls');
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toBeVisible();

  // Repeated, because a sheet ignores such taps until it has slid in.
  await expect(async () => {
    await phone.mouse.click(5, 150);
    await expect(sheet).toBeHidden({timeout: 500});
  }).toPass();
});

test('a double tap on a sheet’s button does not reach the tab under it', async ({
  phone,
}) => {
  await loadSample(phone);
  await tap(phone, 'Move rolls');
  await fill(phone, 'Rolls to move', '1');
  await button(phone, 'Move').hover();
  // Stopped, so that the taps are a double tap on a slow machine too.
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 60_000);

  await tap(phone, 'Move');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await phone.mouse.down();
  await phone.mouse.up();

  await expect(phone.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Home',
  );
});
