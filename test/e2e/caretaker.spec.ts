import {
  button,
  expect,
  fill,
  onboard,
  openTab,
  restart,
  tap,
  test,
} from './support/phone';

test('a caretaker who only counts gets an estimate, a date and a list', async ({
  context,
  openPhone,
}) => {
  await context.clock.setSystemTime('2027-01-02T10:00Z');
  const phone = await openPhone('a');
  const card = button(phone, /^Mum’s bath, .*Low at 4/);

  async function openAppOn(day: string) {
    await context.clock.setSystemTime(`${day}T10:00Z`);
    await restart(phone);
  }

  await test.step('first visit: 19 rolls', async () => {
    await onboard(phone, 'Mum’s bath', 19);
    await expect(card).toContainText('Not enough data');
  });

  await test.step('two weeks later: 12 rolls', async () => {
    await openAppOn('2027-01-16');
    await tap(phone, 'Count rolls');
    await fill(phone, 'Rolls found', '12');
    await tap(phone, 'Save');
    await expect(card).toHaveAccessibleName(/Runs out in 24 days, Tue, Feb 9/);
  });

  await test.step('ten silent days: about 7', async () => {
    await openAppOn('2027-01-26');
    await expect(card).toContainText('About 7 left · counted 12 on Jan 16');
    await expect(card).toHaveAccessibleName(/Runs out in 14 days, Tue, Feb 9/);
  });

  await test.step('six more: the room lists itself', async () => {
    await openAppOn('2027-02-01');
    await openTab(phone, 'List');
    await expect(button(phone, 'Check off Mum’s bath')).toBeVisible();
  });

  await test.step('third visit: count and top up', async () => {
    await openTab(phone, 'Home');
    await tap(phone, 'Count rolls');
    await fill(phone, 'Rolls found', '4');
    await fill(phone, 'Rolls after topping up', '16');
    await tap(phone, 'Save');
    await expect(card).toHaveAccessibleName(
      /16 rolls, OK, .*Runs out in 32 days/,
    );
  });
});
