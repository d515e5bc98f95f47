import {expect, test} from './support/phone';

test.use({viewport: {width: 1000, height: 900}});

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await page
    .getByRole('button', {name: 'Load sample household'})
    .click({timeout: 0});
  await expect(
    page.frameLocator('iframe').getByText('Maple Street'),
  ).toBeVisible();
});

test('Reset returns the preview to onboarding', async ({page}) => {
  await page.getByRole('button', {name: 'Reset'}).click();

  await expect(
    page.frameLocator('iframe').getByRole('button', {name: 'Get started'}),
  ).toBeVisible();
});

test('a second phone has storage of its own', async ({openPhone}) => {
  const second = await openPhone('b');

  await expect(second.getByRole('button', {name: 'Get started'})).toBeVisible();
});
