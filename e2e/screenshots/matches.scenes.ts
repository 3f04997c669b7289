import { randomUUID } from 'node:crypto';
import { GUEST_LINEUPS, pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const DEVICE_ID = randomUUID();
const KICK_OFF = { kind: 'kickOff', lineups: { home: null, away: null } };

defineScene('matches', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/matches');
  await page.getByRole('radio', { name: 'All live' }).click();
  await expect(page.getByRole('button', { name: /, Live$/ }).first()).toBeVisible();
  await capture('live');
  await page.getByRole('button', { name: 'Choose a date' }).click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toBeVisible();
  await capture('calendar');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await expect(page.getByRole('button', { name: / v / }).first()).toBeVisible();
  await capture('upcoming');
  await page.getByRole('radio', { name: 'Results' }).click();
  await expect(page.getByRole('button', { name: /Full time$/ }).first()).toBeVisible();
});

defineScene('matches-offline', {}, async ({ phone, page }) => {
  await phone.open('/matches');
  await expect(page.getByRole('button', { name: /Full time$/ }).first()).toBeVisible();
  await phone.setOnline(false);
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
});

defineScene('matches-long-names', { main: true, player: {} }, async ({ phone, page, player }) => {
  const commandLists = [
    [KICK_OFF],
    [KICK_OFF, { kind: 'pauseClock' }],
    [KICK_OFF, { kind: 'abandon' }],
    [{ kind: 'enterResult', score: { home: 12, away: 12 }, shootout: { home: 11, away: 10 } }],
  ];
  for (const commands of commandLists) {
    await (await scheduleMatch(player, LONG_SIDE_NAMES)).sendCommands(...commands);
  }
  await scheduleMatch(player, LONG_SIDE_NAMES);
  await phone.open('/matches');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

defineScene('matches-empty', { player: {} }, async ({ phone, page, capture }) => {
  await phone.open('/matches');
  await expect(page.getByText('No results yet')).toBeVisible();
  await capture('results');
  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture('offline');
  await phone.setOnline(true);
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await capture('upcoming');
  await phone.stubRequests('/matches', { items: [], nextCursor: null });
  await page.getByRole('radio', { name: 'All live' }).click();
  await expect(page.getByText('Nobody is playing right now')).toBeVisible();
  await capture('live');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('No matches on this day')).toBeVisible();
});

defineScene('match-form', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/matches/new');
  await expect(page.getByLabel('Home side')).toBeVisible();
  await capture('blank');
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

defineScene('match-form-no-fixtures', { player: {} }, async ({ phone, page }) => {
  await phone.open('/matches/new');
  await page.getByRole('radio', { name: 'Tournament fixture' }).click();
  await expect(page.getByRole('button', { name: 'Tournaments' }).last()).toBeVisible();
});

defineScene('match-form-edit', { main: true, player: {}, deviceId: DEVICE_ID }, async context => {
  const { phone, page, player, capture } = context;
  const match = await scheduleMatch(player, { ...LONG_SIDE_NAMES, deviceId: DEVICE_ID });
  await player.put(`${match.path}/lineups/home`, GUEST_LINEUPS.home);
  await phone.open(match.path);
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit match');
  await page.getByLabel('Venue').fill('Hackney Marshes, the pitch behind the second car park. '.repeat(4));
  await pressButton(page, 'Save changes');
  await page.getByText(/characters or fewer/).scrollIntoViewIfNeeded();
  await capture('venue-error');
  await page.getByLabel('Venue').fill('Hackney Marshes');
  await page.getByText('Format', { exact: true }).evaluate(element => element.scrollIntoView({ block: 'end' }));
});

defineScene('match-form-locked', { player: {} }, async ({ phone, page, player }) => {
  const match = await scheduleMatch(player);
  await phone.open(match.path);
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit match');
  await match.sendCommands(KICK_OFF);
  await expect(page.getByText('This match can’t be edited')).toBeVisible();
});
