import { randomUUID } from 'node:crypto';
import { createPlayer } from '../support/api';
import { pressButton, startMatch } from '../support/recording';
import { FULL_SIZE_LINEUP, LONG_PLAYER_NAME, RECORDER, SAMPLE_SIDES, startSampleMatch } from '../support/sampleMatch';
import { defineScene, expect } from '../support/scenes';
import { buildGoal, buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import { listPlayableFixtures, startTournament } from '../support/tournaments';

async function openOwnMatch({ phone, page, player }, phase: 'live' | 'upcoming' | 'ended') {
  const [match] = (await player.get(`/matches?phase=${phase}&order=${phase === 'ended' ? 'desc' : 'asc'}`)).items;
  await phone.open(`/matches/${match.id}`);
  await expect(page.getByRole('tab', { name: 'Line-ups' })).toBeVisible();
}

defineScene('match-detail', { main: true }, async context => {
  const { page, capture } = context;
  await openOwnMatch(context, 'live');
  await page.getByRole('tab', { name: 'Line-ups' }).click();
  await capture('lineups');
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 400);
  await capture('scrolled');
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, -2000);
  await page.getByRole('tab', { name: 'Timeline' }).click();
});

defineScene('match-detail-scheduled', { main: true }, async context => {
  const { page, capture } = context;
  await openOwnMatch(context, 'upcoming');
  await page.getByRole('button', { name: 'More options' }).click();
  await capture('menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Details' }).click();
});

defineScene('match-edit', {}, async context => {
  const { page } = context;
  await openOwnMatch(context, 'upcoming');
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Edit match' }).click();
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
});

defineScene('match-detail-finished', { main: true }, context => openOwnMatch(context, 'ended'));

defineScene('match-detail-reconnecting', { main: true }, async ({ phone, page }) => {
  const match = await scheduleMatch(await createPlayer(), LONG_SIDE_NAMES);
  const home = buildGuestLineup('1-2-1', ['Ana', 'Ben', 'Cal', 'Dev', LONG_PLAYER_NAME]);
  const yellowCard = {
    kind: 'recordEvent',
    details: { type: 'card', side: 'home', playerId: 'Ben', cardColour: 'yellow' },
  };
  await match.sendCommands(
    { kind: 'kickOff', lineups: { home, away: null } },
    buildGoal('home', home.participants[4]!.participantId, { golazo: true, tags: ['free_kick'], assistId: 'Dev' }),
    buildGoal('home', 'Cal', { tags: ['own_goal'] }),
    yellowCard,
    yellowCard,
    { kind: 'recordEvent', details: { type: 'penalty', side: 'away', playerId: null, penaltyResult: 'saved' } },
  );
  await phone.open(match.path);
  await expect(page.getByText('Second yellow')).toBeVisible();
  await phone.setOnline(false);
  await expect(page.getByText('Reconnecting')).toBeVisible();
});

defineScene('match-detail-cancelled', {}, async ({ phone, page, capture }) => {
  const path = `/matches/${randomUUID()}`;
  await phone.stallRequests(path);
  await phone.open(path);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await phone.restoreRequests();
  await phone.open(path);
  await expect(page.getByText('This match is off')).toBeVisible();
});

defineScene('match-detail-11v11', { ...RECORDER, main: true }, async ({ phone, page, player, capture }) => {
  const match = await startSampleMatch(player, { format: 11, lineups: { home: FULL_SIZE_LINEUP, away: null } });
  await match.sendCommands(
    {
      ...buildGoal('home', FULL_SIZE_LINEUP.participants[9]!.participantId, { assistId: 'PhilNeville' }),
      elapsedSec: 1050,
    },
    {
      kind: 'recordEvent',
      details: { type: 'sub', side: 'home', offId: 'RafaSilva', onId: 'LeoPark' },
      elapsedSec: 1100,
    },
  );
  await phone.open(match.path);
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeVisible();
  await capture('timeline');
  await page.getByRole('tab', { name: 'Line-ups' }).click();
  await page.getByRole('radio', { name: 'Canal Rovers' }).click();
  await capture('no-lineup');
  await page.getByRole('radio', { name: 'Hackney Wick' }).click();
  await page.getByRole('heading', { name: 'Bench' }).scrollIntoViewIfNeeded();
});

defineScene('match-detail-no-events', { player: {}, device: { permissionAnswer: 'blocked' } }, async context => {
  const { phone, page, capture } = context;
  const match = await startMatch(await createPlayer(), { elapsedSec: 200 });
  await phone.open(match.path);
  await expect(page.getByRole('group', { name: 'Timeline' })).toBeVisible();
  await capture('live');
  await page.getByRole('switch', { name: 'Pin score' }).click();
  await match.sendCommands({ kind: 'endFirstHalf', elapsedSec: 200 });
  await expect(page.getByText('Half-time 0–0')).toBeVisible();
  await capture('notifications-denied');
  await match.sendCommands({ kind: 'abandon' });
  await expect(page.getByText('Abandoned 0–0')).toBeVisible();
});

defineScene('match-detail-out-of-contact', { player: {} }, async ({ phone, page }) => {
  const match = await startSampleMatch(await createPlayer());
  await page.clock.install();
  await phone.open(match.path);
  await expect(page.getByRole('group', { name: 'Timeline' })).toBeVisible();
  await phone.setOnline(false);
  await page.clock.fastForward('04:10');
  await expect(page.getByText(/^Last update/)).toBeVisible();
});

defineScene('match-detail-offline', RECORDER, async ({ phone, page, player, capture }) => {
  const match = await scheduleMatch(player, { deviceId: RECORDER.deviceId, ...SAMPLE_SIDES });
  await match.sendCommands({ kind: 'enterResult', score: { home: 2, away: 2 }, shootout: { home: 4, away: 3 } });
  await phone.open(match.path);
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Close');
  await phone.setOnline(false);
  await expect(page.getByRole('status').getByText(/offline/)).toBeVisible();
});

defineScene('match-detail-walkover', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const [{ id }] = await listPlayableFixtures(player, await startTournament(player, ['Hackney Wick', 'Canal Rovers']));
  await player.put(`/fixtures/${id}/result`, { score: { home: 2, away: 1 } });
  await player.put(`/fixtures/${id}/ruling`, { ruling: 'void' });
  const [match] = (await player.get('/matches')).items;
  await phone.open(`/matches/${match.id}`);
  await expect(page.getByText('This fixture is void')).toBeVisible();
  await capture('void');

  await player.put(`/fixtures/${id}/ruling`, { ruling: 'away_walkover' });
  await phone.open(`/matches/${match.id}`);
  await expect(page.getByText(/^Walkover to/)).toBeVisible();
});

defineScene('match-correction-expired', RECORDER, async ({ phone, page, player, capture }) => {
  const match = await scheduleMatch(player, { deviceId: RECORDER.deviceId, ...SAMPLE_SIDES });
  await match.sendCommands({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });
  await phone.open(`${match.path}/console`);
  await pressButton(page, 'Change score');
  await pressButton(page, 'Increase Canal Rovers goals');
  await player.put(`/dev${match.path}/ended-at`, { endedAt: new Date(Date.now() - 49 * 3_600_000).toISOString() });
  await pressButton(page, 'Save result');
  await expect(page.getByText('A result can only be corrected for 48 hours.')).toBeVisible();
  await capture('refused');
  await pressButton(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('This result is final')).toBeVisible();
});
