import {expect, loadSample, openTab, restart, tap, test} from './support/phone';

test('a solo user’s app asks no server but the preview’s own', async ({
  baseURL,
  context,
  openPhone,
}) => {
  const servers = new Set<string>();
  context.on('request', request => servers.add(new URL(request.url()).origin));

  const phone = await openPhone('a');
  await loadSample(phone);
  await tap(phone, 'Use one roll in Main bath');
  await restart(phone);
  for (const tab of ['List', 'Insights', 'Calendar', 'Settings']) {
    await openTab(phone, tab);
  }
  await tap(phone, 'Household, Share this home, or join one');
  await expect(phone.getByRole('heading', {name: 'Household'})).toBeVisible();

  expect([...servers]).toEqual([baseURL]);
});
