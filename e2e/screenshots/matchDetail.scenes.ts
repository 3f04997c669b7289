import { randomUUID } from 'node:crypto';
import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
import { buildGoal, buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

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
  const longName = 'Maximilian Featherstonehaugh-Cholmondely';
  const home = buildGuestLineup('1-2-1', ['Ana', 'Ben', 'Cal', 'Dev', longName]);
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
