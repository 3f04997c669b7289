import { randomUUID } from 'node:crypto';
import { defineScene, expect } from '../support/scenes';
import { buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const DEVICE_ID = randomUUID();

defineScene('lineup', { main: true }, async ({ phone, page, player, capture }) => {
  const [team] = (await player.get('/teams')).items;
  const scheduledAt = new Date(Date.now() + 90 * 86_400_000).toISOString();
  const match = await scheduleMatch(player, { format: 7, scheduledAt, home: { teamId: team.id, name: team.name } });
  await phone.open(`${match.path}/lineup`);
  await expect(page.getByText('7 of 7 starters')).toBeVisible();
  await page.getByRole('button', { name: /^Clear/ }).click();
  await capture('empty');
  await page.getByRole('button', { name: 'Use the squad' }).click();
  await page.getByRole('button', { name: 'Add player' }).click();
  await capture('picker');
  await page.getByRole('textbox').fill('Leo');
  await capture('search');
  await page.getByRole('button', { name: /as a guest/ }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('7 starters required')).toBeVisible();
  await capture('error');
  await page.getByRole('button', { name: 'Leo, Starter' }).click();
  await capture('player');
  await page.getByRole('radio', { name: 'Bench' }).click();
});

defineScene('lineup-live', { main: true, player: {}, deviceId: DEVICE_ID }, async ({ phone, page, player }) => {
  const match = await scheduleMatch(player, { ...LONG_SIDE_NAMES, format: 11, deviceId: DEVICE_ID });
  const names = Array.from({ length: 14 }, (_, index) => `Player ${String.fromCharCode(65 + index)}lexandropoulos`);
  await match.sendCommands({ kind: 'kickOff', lineups: { home: buildGuestLineup('3-5-2', names), away: null } });
  await phone.open(`${match.path}/lineup`);
  await expect(page.getByText('11 of 11 starters')).toBeVisible();
});
