import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { getApiUrl } from '../support/api';
import { pressButton, startMatch } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { buildGoal, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import { createPublicUrl } from '../support/sharing';
import { ROOT_DIRECTORY } from '../support/startServers';
import { enterResults, startTournament } from '../support/tournaments';

async function getFeedMatchPath(player, list: 'live' | 'results') {
  return `/matches/${(await player.get('/matches/home'))[list][0].id}`;
}

async function savePreviewImage(page: Page, name: string) {
  const { pathname } = new URL((await page.locator('[property="og:image"]').getAttribute('content'))!);
  const response = await page.request.get(getApiUrl() + pathname);
  await writeFile(join(ROOT_DIRECTORY, 'build/screenshots', `${name}.jpg`), await response.body());
}

defineScene('share-match', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(await getFeedMatchPath(player, 'live'));
  await phone.failRequests(/public-links/);
  await pressButton(page, 'Share match');
  await expect(page.getByText('Couldn’t get the link')).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /again|Retry/ })
    .click();
  await expect(page.getByText('Anyone with the link')).toBeVisible();
});

defineScene('share-match-revoke', {}, async ({ phone, page, player, capture }) => {
  await phone.open(await getFeedMatchPath(player, 'live'));
  await phone.stallRequests(/public-links/);
  await pressButton(page, 'Share match');
  await capture('loading');
  await pressButton(page, 'Close');
  await phone.restoreRequests();
  await pressButton(page, 'Share match');
  await pressButton(page, 'Turn off this link');
  await expect(page.getByText('Turn off this link?')).toBeVisible();
});

defineScene('share-profile', { main: true }, async ({ phone, page }) => {
  await phone.open('/profile');
  await pressButton(page, 'Share profile');
});

defineScene('share-result', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(`${await getFeedMatchPath(player, 'results')}/full-time`);
  await expect(page.getByRole('button', { name: 'Share result' })).toBeVisible();
  await capture('button');
  await pressButton(page, 'Share result');
});

defineScene('share-result-long-names', { player: {} }, async ({ phone, page, player }) => {
  const match = await startMatch(player, LONG_SIDE_NAMES);
  const score = { home: 12, away: 10 };
  await match.sendCommands(...Array(7).fill(buildGoal('home', 'DamiOkafor')), {
    kind: 'enterResult',
    score,
    shootout: null,
  });
  await phone.open(`${match.path}/full-time`);
  await pressButton(page, 'Share result');
});

defineScene('web-match', { main: true }, async ({ page, player }) => {
  await page.goto(await createPublicUrl(player, await getFeedMatchPath(player, 'live')));
  await savePreviewImage(page, 'web-match-preview');
});

defineScene('web-match-scheduled', { main: true, player: {} }, async ({ page, player }) => {
  const match = await scheduleMatch(player, { ...LONG_SIDE_NAMES, venue: 'Mabley Green, pitch 2' });
  await page.goto(await createPublicUrl(player, match.path));
  await page.route('**/content', route => route.abort());
  await expect(page.getByText('Reconnecting')).toBeVisible();
});

defineScene('web-tournament', { main: true }, async ({ page, player, capture }) => {
  const { id } = (await player.get('/tournaments')).items.find(({ name }) => name === 'Winter Cup');
  await page.goto(await createPublicUrl(player, `/tournaments/${id}`));
  await savePreviewImage(page, 'web-tournament-preview');
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await capture('end');
  await page.getByRole('banner').scrollIntoViewIfNeeded();
});

defineScene('web-bracket', { main: true, player: {} }, async ({ page, player }) => {
  const names = [LONG_SIDE_NAMES.home.name, 'Bow United', 'Leyton Lions', 'Dalston City'];
  const path = await startTournament(player, names, { format: 'knockout' });
  await enterResults(player, path, () => [2, 1]);
  await enterResults(player, path, () => [3, 0]);
  await page.goto(await createPublicUrl(player, path));
});

defineScene('web-bracket-byes', { player: {} }, async ({ page, player }) => {
  const names = ['Bow United', 'Leyton Lions', 'Dalston City', 'Canal Rovers', 'Hackney Wick', 'Marsh Athletic'];
  const path = await startTournament(player, names, { format: 'knockout' });
  await enterResults(player, path, () => [2, 1]);
  await page.goto(await createPublicUrl(player, path));
});

const STATIC_PAGE_PATHS = {
  'web-invite': '/app/invites/aB3_dE6-gH9',
  'web-revoked': '/app/matches/aB3_dE6-gH9?token=aB3_dE6-gH9',
  'web-privacy': '/privacy',
  'web-terms': '/terms',
  'web-credits': '/credits',
  'web-support': '/support',
  'web-delete-account': '/delete-account',
};

for (const [name, path] of Object.entries(STATIC_PAGE_PATHS)) {
  defineScene(name, { main: true, player: null }, ({ page }) => page.goto(getApiUrl() + path));
}
