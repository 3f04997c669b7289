import { randomUUID } from 'node:crypto';
import { createPlayer } from '../support/api';
import { createPlayersWithSurname, scrollUntilListed } from '../support/playerSearch';
import { GUEST_LINEUPS, pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import { createTeam } from '../support/teams';

const DEVICE_ID = randomUUID();

defineScene('lineup', { main: true }, async ({ phone, page, player, capture }) => {
  const [team] = (await player.get('/teams')).items;
  const scheduledAt = new Date(Date.now() + 90 * 86_400_000).toISOString();
  const match = await scheduleMatch(player, { format: 7, scheduledAt, home: { teamId: team.id, name: team.name } });
  await phone.open(`${match.path}/lineup`);
  await expect(page.getByText('7 of 7 starters')).toBeVisible();
  await page.getByRole('button', { name: /^Clear/ }).click();
  await capture('clear');
  await pressButton(page, 'Clear');
  await page.getByRole('radiogroup', { name: 'Formation' }).scrollIntoViewIfNeeded();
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
  await page.getByLabel('Shirt number').fill('9');
  await capture('number-taken');
  await page.getByLabel('Shirt number').fill('14');
  await page.getByRole('radio', { name: 'Bench' }).click();
});

defineScene('lineup-live', { main: true, player: {}, deviceId: DEVICE_ID }, async context => {
  const { phone, page, player, capture } = context;
  const match = await scheduleMatch(player, { ...LONG_SIDE_NAMES, format: 11, deviceId: DEVICE_ID });
  const names = Array.from({ length: 14 }, (_, index) => `Player ${String.fromCharCode(65 + index)}lexandropoulos`);
  await match.sendCommands({ kind: 'kickOff', lineups: { home: buildGuestLineup('3-5-2', names), away: null } });
  await phone.open(`${match.path}/lineup`);
  await pressButton(page, /Goalkeeper$/);
  await page.getByLabel('Shirt number').fill('0');
  await capture('player');
  await pressButton(page, 'Close');
});

defineScene('lineup-drag', { player: {} }, async ({ phone, page, player }) => {
  const { path } = await scheduleMatch(player);
  await player.put(`${path}/lineups/home`, GUEST_LINEUPS.home);
  await phone.open(`${path}/lineup`);
  await page.getByRole('button', { name: 'Bruno Costa, Bench' }).scrollIntoViewIfNeeded();
  const source = (await page.getByRole('button', { name: 'Bruno Costa, Bench' }).boundingBox())!;
  const target = (await page.getByRole('button', { name: 'Tom Reid, Midfielder' }).boundingBox())!;
  // A touch, because capturing moves the mouse.
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, { x, y }) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + 40, y: y + 30 }] });
  await dispatchTouch('touchStart', source);
  await dispatchTouch('touchMove', { x: source.x, y: source.y - 40 });
  await dispatchTouch('touchMove', { x: target.x + 30, y: target.y + 50 });
  await expect(page.getByText('Costa')).toHaveCount(2);
});

defineScene('lineup-captain', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const longName = 'Maximilian Featherstonehaugh-Cholmondley';
  const team = await createTeam(player, LONG_SIDE_NAMES.away.name, [longName, 'Ana Sá']);
  const { path } = await scheduleMatch(await createPlayer(), { away: team.side });
  await phone.open(`${path}/lineup`);
  await pressButton(page, new RegExp(`^${longName}`));
  await capture('player');
  await pressButton(page, 'Replace with another player');
  await capture('replace');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByText('3 of 5 starters')).toBeVisible();
});

defineScene('lineup-offline', { player: {} }, async ({ phone, page, player, capture }) => {
  const { path } = await scheduleMatch(player);
  await player.put(`${path}/lineups/home`, GUEST_LINEUPS.home);
  await phone.open(`${path}/lineup`);
  await pressButton(page, 'Tom Reid, Midfielder');
  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Bench' }).click();
  await pressButton(page, 'Add midfielder');
  await capture('slot');
  await pressButton(page, 'Bruno Costa');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Rondo can’t be reached');
});

defineScene('lineup-locked', { player: {} }, async ({ phone, page }) => {
  const { path } = await scheduleMatch(await createPlayer());
  await phone.open(`${path}/lineup`);
  await expect(page.getByText('You can’t change this line-up')).toBeVisible();
});

defineScene('lineup-search-pages', { player: {}, deviceId: DEVICE_ID }, async ({ phone, page, player }) => {
  const surname = await createPlayersWithSurname(35);
  const match = await scheduleMatch(player, { deviceId: DEVICE_ID });
  await phone.open(`${match.path}/lineup`);
  await pressButton(page, 'Add player');
  // Focusing the field while the sheet slides in makes the browser scroll the whole sheet.
  await expect(page.getByRole('button', { name: /^Done/ })).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox').click();
  await page.getByRole('textbox').fill(surname);
  await scrollUntilListed(page, surname, 35);
  await expect(page.getByRole('heading', { name: 'Add players' })).toBeInViewport();
});
