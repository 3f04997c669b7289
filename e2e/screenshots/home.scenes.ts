import { randomUUID } from 'node:crypto';
import { buildLineupsWith, createRatedPlayers, recordCard, startMatch } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import { createTeam } from '../support/teams';
import { startTournament } from '../support/tournaments';

const DEVICE_ID = randomUUID();

defineScene('home', { main: true }, async ({ phone, page }) => {
  await phone.open();
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeVisible();
});

defineScene('home-results', { main: true }, async ({ phone, page }) => {
  await phone.open();
  await page
    .getByRole('button', { name: /Full time$/ })
    .last()
    .scrollIntoViewIfNeeded();
});

defineScene('home-open-games', { player: { email: 'eli.stone@rondo.example' } }, async ({ phone, page }) => {
  await phone.open();
  await page.getByRole('button', { name: 'See all: Games near you' }).evaluate(element => element.scrollIntoView());
});

defineScene('home-recording', { main: true, player: {}, deviceId: DEVICE_ID }, async context => {
  const { phone, page, player } = context;
  const match = await startMatch(player, { deviceId: DEVICE_ID, elapsedSec: 600 });
  await phone.stubRequests(/commands$/, { code: 'FORBIDDEN', message: 'Injected by the test' }, 403);
  await phone.open(`${match.path}/console`);
  await recordCard(page, 'Reds', 'Tom Reid');
  await expect(page.getByText(/Not accepted/)).toBeVisible();
  await phone.open();
  await expect(page.getByRole('button', { name: 'Review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeVisible();
});

defineScene('home-handed-over', { player: { displayName: 'Sam Patel' } }, async ({ phone, page, player }) => {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith([...players, player]), elapsedSec: 600 });
  await players[0].post(`${match.path}/hand-over`, { deviceId: match.deviceId, userId: player.id });
  await phone.open();
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeVisible();
});

defineScene('home-empty', { main: true, player: {} }, async ({ phone, page }) => {
  await phone.open();
  await expect(page.getByText('No matches yet')).toBeVisible();
});

defineScene('home-offline', {}, async ({ phone, page, capture }) => {
  await phone.stallRequests('/matches/home');
  await phone.open();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await phone.failRequests('/matches/home');
  await phone.open();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture('no-data');
  await phone.setOnline(true);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await phone.failRequests('/matches/home');
  await page.getByRole('tab', { name: 'Matches' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText(/^Couldn’t refresh/)).toBeVisible();
  await capture('refresh-failed');
  await phone.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await phone.setOnline(false);
  await expect(page.getByText(/You’re offline/).first()).toBeVisible();
});

defineScene('home-long-names', { main: true, player: {} }, async ({ phone, page, player }) => {
  await scheduleMatch(player, LONG_SIDE_NAMES);
  const liveMatch = await scheduleMatch(player, LONG_SIDE_NAMES);
  await liveMatch.sendCommands({ kind: 'kickOff', lineups: { home: null, away: null } });
  const finishedMatch = await scheduleMatch(player, LONG_SIDE_NAMES);
  await finishedMatch.sendCommands({
    kind: 'enterResult',
    score: { home: 12, away: 12 },
    shootout: { home: 5, away: 4 },
  });
  await phone.open();
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeVisible();
});

defineScene('home-fixtures', { player: {} }, async ({ phone, page, player }) => {
  const schedule = { startsAt: new Date(Date.now() + 86_400_000).toISOString(), pitchCount: 2, slotMinutes: 20 };
  const team = await createTeam(player, 'Clapton Casuals');
  await startTournament(player, [team, 'Office FC', 'Mile End Stars', 'Old Boys'], { schedule });
  await phone.open();
  await expect(page.getByRole('heading', { name: 'Summer Sixes' })).toBeVisible();
});

defineScene('crash', { player: {} }, async ({ phone, page }) => {
  await phone.stubRequests('/matches/home', { live: [], upcoming: [], results: null });
  await phone.open('/');
  await expect(page.getByText('Rondo hit a problem')).toBeVisible();
  // The error is intended, and a reported error would fail the scene.
  await page.evaluate(() => window.fakes?.device.reportedErrors.splice(0).length);
});
