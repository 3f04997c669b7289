import { createPlayer, expect, test } from './support/fixtures';
import {
  buildLineupsWith,
  createRatedPlayers,
  finishMatch,
  getScore,
  pressButton,
  recordCard,
  startMatch,
} from './support/recording';
import { buildGoal, scheduleMatch } from './support/scheduledMatch';

async function openWonMatch(openPhone) {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  await match.sendCommands(buildGoal('home', null));
  const { page } = await openPhone(match.phoneOptions);
  await finishMatch(page);
  await expect(page.getByLabel('Rating 1000 to 1012, +12')).toBeVisible();
  return { page, getRating: async () => (await players[0].get('/me')).rating };
}

test('undoing the final whistle reopens the match and reverses the rating', async ({ openPhone }) => {
  const { page, getRating } = await openWonMatch(openPhone);

  await pressButton(page, 'Undo final whistle');

  await expect(page.getByRole('button', { name: 'Goal, Reds', exact: true })).toBeVisible();
  await expect.poll(getRating).toBe(1000);
});

test('correcting a win to a defeat replaces the rating change', async ({ openPhone }) => {
  const { page } = await openWonMatch(openPhone);

  await pressButton(page, 'Correct result');
  await pressButton(page, 'Change score');
  await pressButton(page, 'Decrease Reds goals');
  await pressButton(page, 'Increase Blues goals');
  await pressButton(page, 'Save result');
  await expect(page.getByRole('heading', { name: 'Correct result' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByLabel('Rating 1000 to 988, −12')).toBeVisible();
});

test('a result is entered from its score, and a level shoot-out is refused', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const { page } = await openPhone({ player, deviceId: match.deviceId, path: `${match.path}/result` });
  await pressButton(page, 'Increase Reds goals');
  await pressButton(page, 'Increase Blues goals');
  await page.getByRole('switch', { name: 'Penalty shoot-out' }).click();

  await pressButton(page, 'Save result');
  await expect(page.getByText('A shoot-out can’t end level.')).toBeVisible();
  await pressButton(page, 'Increase Blues penalties');
  await pressButton(page, 'Save result');

  await expect(getScore(page, 1, 1)).toBeVisible();
  await expect.poll(async () => (await player.get(match.path)).shootout).toEqual({ home: 0, away: 1 });
});

test('an absent substitute is removed at the final whistle', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  const { page } = await openPhone(match.phoneOptions);

  await pressButton(page, 'End half');
  await pressButton(page, 'Full time');
  await page.getByRole('checkbox', { name: 'Cal Doyle' }).click();
  await pressButton(page, 'Finish match');

  await expect.poll(async () => (await player.get(match.path)).status).toBe('finished');
  const { lineups } = await player.get(match.path);
  expect([lineups.home.participants.length, lineups.away.participants.length]).toEqual([6, 5]);
});

test('leaving Enter result asks before discarding the score', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const { page } = await openPhone({ player, deviceId: match.deviceId, path: `${match.path}/result` });
  await pressButton(page, 'Increase Reds goals');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save result');

  await expect(getScore(page, 1, 0)).toBeVisible();
});

test('a forgotten card is added to a finished match', async ({ openPhone }) => {
  const { page } = await openWonMatch(openPhone);
  await pressButton(page, 'Correct result');

  await pressButton(page, /^Add an event/);
  await recordCard(page, 'Blues', 'Ben Adler');
  await page.getByRole('textbox', { name: 'Minute' }).fill('12');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: "12', Yellow card, Ben Adler" })).toBeVisible();
});

test('closing an edited event asks first, and Keep editing restores the typed minute', async ({ openPhone }) => {
  const { page } = await openWonMatch(openPhone);
  await pressButton(page, 'Correct result');
  await pressButton(page, /1–0/);
  await page.getByRole('textbox', { name: 'Minute' }).fill('17');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Minute' })).toHaveValue('17');
});
