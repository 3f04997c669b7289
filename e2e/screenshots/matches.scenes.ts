import { defineScene, expect } from '../support/scenes';

defineScene('matches', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/matches');
  await page.getByRole('radio', { name: 'All live' }).click();
  await expect(page.getByRole('button', { name: /, Live$/ }).first()).toBeVisible();
  await capture('live');
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
  await capture('calendar');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByRole('button', { name: /Full time$/ }).first()).toBeVisible();
});

defineScene('matches-empty', { player: {} }, async ({ phone, page, capture }) => {
  await phone.open('/matches');
  await expect(page.getByText('No results yet')).toBeVisible();
  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture('offline');
  await phone.setOnline(true);
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('No matches on this day')).toBeVisible();
});

defineScene('match-form', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/matches/new');
  await page.getByRole('button', { name: 'Create match' }).click();
  await expect(page.getByText('Give this side a name')).toHaveCount(2);
  await capture('errors');
  await page.getByRole('button', { name: 'Pick the home team' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Hackney Wick/ })
    .click();
  await page.getByLabel('Away side').fill('Office FC');
  await page.getByRole('button', { name: 'Away kit' }).click();
  await capture('kit');
  await page.getByRole('dialog').getByRole('radio').nth(2).click();
  await page.getByRole('button', { name: /^Kick-off/ }).click();
  await expect(page.getByRole('radiogroup', { name: 'Hour' })).toBeVisible();
  await capture('kick-off');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
});
