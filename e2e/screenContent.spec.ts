import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersInNewCity, kickOffRatedMatch } from './support/ratedMatch';
import { chooseOption, GUEST_LINEUPS, pressButton, startMatch } from './support/recording';
import { buildGoal, scheduleMatch } from './support/scheduledMatch';
import { createTeam } from './support/teams';

/** Returns the defender of a 3v3 who scored twice and assisted once in a 3–0 win. */
async function createWinningDefender() {
  const players = await createPlayersInNewCity(['Nils', 'Sam', 'Rafa', 'Owen', 'Ben', 'Ivan']);
  const [, defender, forward] = players;
  const match = await kickOffRatedMatch(players);
  const goals = [buildGoal('home', defender.id), buildGoal('home', defender.id)];
  await match.sendCommands(...goals, buildGoal('home', forward.id, { assistId: defender.id }), { kind: 'finish' });
  return defender;
}

test('the bottom tabs are Home, Matches, Rankings, Circle and Profile', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer() });

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Matches/, /Rankings/, /Circle/, /Profile/]);
});

for (const [path, name] of [
  ['/circle', 'Teams'],
  ['/circle', 'Chats'],
  ['/profile', 'Settings'],
]) {
  test(`${name} opens from ${path}`, async ({ openPhone }) => {
    const { page } = await openPhone({ player: await createPlayer(), path });

    await pressButton(page, name);

    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  });
}

test('a live match on Home has its minute and viewer count', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await startMatch(player, { elapsedSec: 600 });
  const { page } = await openPhone({ player });

  await openPhone({ player: await createPlayer(), path: match.path });

  await expect(page.getByLabel('1 watching')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reds 0, Blues 0, Live' })).toContainText(/1[12]'/);
});

test('a chosen formation is saved with the line-up', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  await match.sendCommands({ kind: 'changeLineup', side: 'home', lineup: GUEST_LINEUPS.home });
  const { page } = await openPhone({ player, deviceId: match.deviceId, path: `${match.path}/lineup` });

  await chooseOption(page, 'Formation', '3-1');
  await pressButton(page, 'Save');

  await expect.poll(async () => (await player.get(match.path)).lineups.home.formation).toBe('3-1');
});

test('each segment of Rankings shows its own ranking', async ({ openPhone }) => {
  const [player] = await createPlayersInNewCity(['Ana', 'Ben']);
  const { page } = await openPhone({ player, path: '/rankings' });
  const summaries = {
    Global: /^Worldwide · /,
    Country: /^United Kingdom · /,
    City: /^Town \w+ · 2 players/,
    Friends: /^Your circle · 1 player/,
  };

  for (const [segment, summary] of Object.entries(summaries)) {
    await chooseOption(page, 'Ranking', segment);
    await expect(page.getByText(summary)).toBeVisible();
  }
});

test('a profile shows the rating, the ranks, the totals of Insights and the badges', async ({ openPhone }) => {
  const { id } = await createWinningDefender();
  const { page } = await openPhone({ player: await createPlayer(), path: `/players/${id}` });
  await expect(page.getByText(/^1,?020$/).first()).toBeVisible();
  await expect(page.getByLabel('City rank: 1')).toBeVisible();

  await page.getByRole('tab', { name: 'Insights' }).click();
  for (const [label, value] of Object.entries({ Goals: '2', Assists: '1', 'Clean sheets': '1', 'Win rate': '100%' })) {
    await expect(page.getByText(label, { exact: true }).locator('..')).toHaveText(`${value}${label}`);
  }
  await expect(page.getByText('Goals per match')).toBeVisible();
  await page.getByRole('tab', { name: 'Badges' }).click();

  await expect(page.getByText('Clean Sheet Guardian')).toBeVisible();
});

test('an edited short name appears on the team’s generated badge', async ({ openPhone }) => {
  const player = await createPlayer();
  const team = await createTeam(player, 'Bow United');
  const { page } = await openPhone({ player, path: team.path });
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit team');

  await page.getByLabel('Short name').fill('bufc');
  await pressButton(page, /^Save/);

  await expect.poll(async () => (await player.get(team.path)).shortName).toBe('BUFC');
  await expect(page.locator('svg text', { hasText: 'BUFC' }).filter({ visible: true }).first()).toBeVisible();
});

test('a captain removes a player from the roster', async ({ openPhone }) => {
  const player = await createPlayer();
  const team = await createTeam(player, 'Bow United', ['Cal Doyle']);
  const { page } = await openPhone({ player, path: `${team.path}/roster` });

  await pressButton(page, /Cal Doyle/);
  await pressButton(page, 'Remove from team');
  await page
    .getByRole('dialog', { name: 'Remove Cal Doyle?' })
    .getByRole('button', { name: /^Remove/ })
    .click();

  await expect.poll(async () => (await team.players[0].get('/teams')).items).toEqual([]);
});
