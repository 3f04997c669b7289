import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';

const RANKING_PATH = /^\/rankings\//;

function buildLargeRankingPage(firstRank: number) {
  const items = Array.from({ length: 30 }, (_, index) => ({
    rank: firstRank + index,
    userId: `player-${firstRank + index}`,
    displayName: index % 2 === 0 ? 'Maximiliano Alexandros Featherstonehaugh' : 'Ana Ferreira',
    photoUrl: null,
    position: 'MID',
    teamName: index % 3 === 0 ? null : 'Walthamstow Marshes Wanderers Veterans B',
    rating: firstRank === 1 ? 1612 - index : 1003,
    trend: index % 3 === 0 ? -9 : 14,
  }));
  const ownEntry = { ...items[3], rank: 482_116, userId: 'player-482116', rating: 1003 };
  const cursors = { previousCursor: null, nextCursor: null };
  return { items, ...cursors, scopeName: null, playerCount: 1_204_377, ownEntry, pointsBehind: 0 };
}

defineScene('rankings', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/rankings');
  await page.getByRole('button', { name: 'How ratings work' }).click();
  await capture('formula');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'City' }).click();
  await expect(page.getByText(/^London · /)).toBeVisible();
});

defineScene('rankings-long-names', { main: true }, async ({ phone, page, capture }) => {
  await phone.stubRequests(RANKING_PATH, buildLargeRankingPage(1));
  await phone.open('/rankings');
  await expect(page.getByText('Worldwide · 1,204,377 players')).toBeVisible();
  await capture('top');
  await phone.stubRequests(RANKING_PATH, buildLargeRankingPage(482_110));
  await page.getByRole('button', { name: /^Your rank/ }).click();
  await expect(page.getByRole('button', { name: /^482,116th/ })).toBeVisible();
});

defineScene('rankings-empty', { player: {} }, async ({ phone, page }) => {
  await phone.open('/rankings');
  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByText('No one to chase yet')).toBeVisible();
});

defineScene('rankings-two-players', { main: true, player: { city: 'York' } }, async ({ phone, page, capture }) => {
  await phone.open('/rankings');
  await page.getByRole('radio', { name: 'City' }).click();
  await expect(page.getByText(/first player here/)).toBeVisible();
  await capture('alone');
  await createPlayer({ displayName: 'Maximiliano Alexandros Featherstonehaugh', city: 'York' });
  await phone.open('/rankings');
  await page.getByRole('radio', { name: 'City' }).click();
  await expect(page.getByText('York · 2 players')).toBeVisible();
});

defineScene('rankings-offline', {}, async ({ phone, page, capture }) => {
  await phone.stallRequests(RANKING_PATH);
  await phone.open('/rankings');
  await expect(page.getByRole('radio', { name: 'City' })).toBeVisible();
  await capture('loading');

  await phone.failRequests(RANKING_PATH);
  await page.getByRole('radio', { name: 'City' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await phone.restoreRequests();
  await page.getByRole('radio', { name: 'Country' }).click();
  await expect(page.getByRole('button', { name: /^Your rank/ })).toBeVisible();
  await phone.setOnline(false);
  await capture('cached');

  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
});
