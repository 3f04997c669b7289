import { createPlayer, expect, test } from './support/fixtures';
import { createTeam } from './support/teams';
import { enterResults, getButton, openTab, startTournament } from './support/tournaments';
import { playLastWeek } from './support/weeklyGame';

const NAMES = ['Reds', 'Blues', 'Greens', 'Whites'];

test('a team’s results omit the viewer’s rating change', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Wick', ['Ana', 'Ben']);
  const opponents = [await createPlayer(), await createPlayer(), await createPlayer()];
  const match = await playLastWeek([captain, ...team.players, ...opponents], { home: team.side });
  const { ratingChange } = await captain.get(match.path);
  expect(ratingChange).toBeGreaterThan(0);
  const { page } = await openPhone({ player: captain, path: team.path });

  await openTab(page, 'Results');

  await expect(getButton(page, /^Wick 1, Blues 0/)).not.toContainText(`+${ratingChange}`);
});

test('the table explains the qualifying mark only once a team has it', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, NAMES, { format: 'mixed' });
  const { page } = await openPhone({ player: organiser, path });
  const legend = page.getByText('Goes through to the knockout');
  await expect(page.getByRole('heading', { name: 'Group A' })).toBeVisible();
  await expect(legend).toBeHidden();

  await enterResults(organiser, path, ({ home, away }) => [NAMES.indexOf(home), NAMES.indexOf(away)]);

  await expect(legend).toBeVisible();
});

test('the champion’s results name their rounds', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, NAMES, { format: 'knockout' });
  await enterResults(organiser, path, () => [1, 0]);
  await enterResults(organiser, path, () => [1, 0]);
  const { page } = await openPhone({ player: organiser, path });

  await getButton(page, 'Champions: Reds').click();

  await expect(page.getByRole('heading', { name: 'How they won it' })).toBeVisible();
  await expect(page.getByText(/^(Final|Semi-finals)$/).filter({ visible: true })).toHaveText(['Final', 'Semi-finals']);
});
