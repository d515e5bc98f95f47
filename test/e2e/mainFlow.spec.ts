import {
  expect,
  fill,
  onboard,
  openTab,
  restart,
  tap,
  test,
} from './support/phone';

test('a room is set up, runs low, is shopped for, and is all there after a restart', async ({
  phone,
}) => {
  const card = phone.getByRole('button', {
    name: /^Main bath, \d+ rolls, (OK|Low)/,
  });

  await test.step('set up a room', async () => {
    await onboard(phone, 'Main bath', 5);
    await expect(card).toHaveAccessibleName(/5 rolls, OK/);
  });

  await test.step('use a roll', async () => {
    await tap(phone, 'Use one roll in Main bath');
    await expect(card).toHaveAccessibleName(/4 rolls, Low/);
  });

  await test.step('shop from the list', async () => {
    await openTab(phone, 'List');
    await tap(phone, 'Check off Main bath');
    await fill(phone, 'Packs', '2');
    await fill(phone, 'Rolls per pack', '6');
    await fill(phone, 'Price paid', '9.00');
    await tap(phone, 'Save');
    await expect(phone.getByText('All stocked.')).toBeVisible();
  });

  await test.step('restart', async () => {
    await restart(phone);
    await expect(card).toHaveAccessibleName(/16 rolls, OK/);
    await card.click();
    await expect(
      phone.getByText(/^(Restocked|Used|Started with) \d+/),
    ).toHaveText(['Restocked 12 rolls', 'Used 1 roll', 'Started with 5 rolls']);
  });
});
