import { randomUUID } from 'node:crypto';
import { createPlayer, expect, test } from './support/fixtures';
import { createTeam } from './support/teams';
import { createDraft, getButton, listPlayableFixtures, openTab, startTournament } from './support/tournaments';

const NAMES = ['Reds', 'Blues', 'Greens'];

async function openMenu(openPhone, setUpTournament = startTournament) {
  const organiser = await createPlayer();
  const path = await setUpTournament(organiser, NAMES);
  const { page } = await openPhone({ player: organiser, path: '/tournaments' });
  await getButton(page, /^Summer Sixes/).click();
  await getButton(page, 'More options').click();
  return { organiser, path, page };
}

async function startLeagueWithTeam() {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Wick');
  return { captain, team, path: await startTournament(await createPlayer(), [team, 'Blues']) };
}

test('the organiser renames a running tournament', async ({ openPhone }) => {
  const { page } = await openMenu(openPhone);

  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Summer Fives');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Summer Fives' })).toBeVisible();
});

test('the organiser changes the format of a draft', async ({ openPhone }) => {
  const { page } = await openMenu(openPhone, createDraft);

  await getButton(page, 'Edit tournament').click();
  await page.getByRole('radio', { name: 'Knockout', exact: true }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Generate fixtures').click();

  await expect(page.getByRole('tab', { name: 'Bracket' })).toBeVisible();
});

test('a deleted tournament is gone from the list', async ({ openPhone }) => {
  const { page } = await openMenu(openPhone);

  await getButton(page, 'Delete tournament').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No tournaments yet')).toBeVisible();
});

test('the organiser removes a team after the draw and generates the fixtures again', async ({ openPhone }) => {
  const { page } = await openMenu(openPhone);

  await getButton(page, 'Change teams or format').click();
  await getButton(page, 'Clear fixtures').click();
  await getButton(page, 'Remove Greens').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await getButton(page, 'Generate fixtures').click();
  await getButton(page, 'Start anyway').click();
  await openTab(page, 'Fixtures');

  await expect(page.getByRole('button', { name: / v / })).toHaveCount(1);
});

test('Find a team enters another player’s team', async ({ openPhone }) => {
  const name = `Wick ${randomUUID().slice(0, 8)}`;
  const team = await createTeam(await createPlayer(), name);
  const organiser = await createPlayer();
  const path = await createDraft(organiser, []);
  const { page } = await openPhone({ player: organiser, path });

  await getButton(page, 'Find a team').click();
  await page.getByRole('dialog').locator('input').fill(name);
  await getButton(page, new RegExp(`^${name}`)).click();

  await expect(page.getByText('1 of 2')).toBeVisible();
  expect((await organiser.get(path)).entrants).toMatchObject([{ teamId: team.id }]);
});

test('the Teams sheet leads to a team’s page', async ({ openPhone }) => {
  const { path } = await startLeagueWithTeam();
  const { page } = await openPhone({ player: await createPlayer(), path });

  await getButton(page, 'More options').click();
  await getButton(page, 'Teams').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Wick' }).click();
  await getButton(page, 'View team').click();

  await expect(page.getByRole('tab', { name: 'Squad' })).toBeVisible();
});

test('a captain follows the notification and takes their team out', async ({ openPhone }) => {
  const { captain, path } = await startLeagueWithTeam();
  const { page } = await openPhone({ player: captain, path: '/notifications' });

  await getButton(page, /Wick are in Summer Sixes/).click();
  await getButton(page, /Wick, played/).click();
  await getButton(page, 'Take my team out').click();
  await page.getByRole('dialog', { name: 'Take Wick out?' }).getByRole('button', { name: 'Take my team out' }).click();

  await expect.poll(async () => (await captain.get(path)).entrants[0]).toMatchObject({ name: 'Wick', teamId: null });
});

test('a team’s page lists its tournament fixtures', async ({ openPhone }) => {
  const { captain, team } = await startLeagueWithTeam();
  const { page } = await openPhone({ player: captain, path: team.path });

  await openTab(page, 'Fixtures');
  await getButton(page, /Wick v Blues|Blues v Wick/).click();

  await expect(page.getByRole('tab', { name: 'Table' })).toBeVisible();
});

test('the organiser changes the seeding of a long list', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await createDraft(organiser, [...'ABCDEFGHIJKLMNOP']);
  const { page } = await openPhone({ player: organiser, path });

  await getButton(page, 'Change seeding').click();
  await getButton(page, 'Move B up').click();
  await getButton(page, 'Save order').click();

  await expect.poll(async () => (await organiser.get(path)).entrants[0].name).toBe('B');
});

test('undoing a walkover restores the recorded result without a question', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, ['Reds', 'Blues']);
  const [{ id }] = await listPlayableFixtures(organiser, path);
  await organiser.put(`/fixtures/${id}/result`, { score: { home: 1, away: 1 } });
  await organiser.put(`/fixtures/${id}/ruling`, { ruling: 'home_walkover' });
  const { page } = await openPhone({ player: organiser, path });

  await openTab(page, 'Fixtures');
  await getButton(page, /Walkover$/).click();
  await getButton(page, 'Undo walkover').click();

  await expect(getButton(page, /1, .* 1, Full time$/)).toBeVisible();
});

test('the link of a deleted tournament leads to the list', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, NAMES);
  await organiser.delete(path);
  const { page } = await openPhone({ player: await createPlayer(), path });

  await getButton(page, 'See tournaments').click();

  await expect(page.getByRole('heading', { name: 'Tournaments', exact: true })).toBeVisible();
});

test('an open match shows the organiser’s walkover until it is undone', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const [{ id, away }] = await listPlayableFixtures(organiser, await startTournament(organiser, ['Reds', 'Blues']));
  await organiser.put(`/fixtures/${id}/result`, { score: { home: 2, away: 1 } });
  const [match] = (await organiser.get('/matches')).items;
  const { page } = await openPhone({ player: await createPlayer(), path: `/matches/${match.id}` });
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();

  await organiser.put(`/fixtures/${id}/ruling`, { ruling: 'away_walkover' });
  await expect(page.getByText(`Walkover to ${away}`)).toBeVisible();
  await organiser.put(`/fixtures/${id}/ruling`, { ruling: null });

  await expect(page.getByText(/^Walkover to/)).toBeHidden();
});

test('the match of a void fixture says that it counts for nothing', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const [{ id }] = await listPlayableFixtures(organiser, await startTournament(organiser, ['Reds', 'Blues']));
  await organiser.put(`/fixtures/${id}/result`, { score: { home: 2, away: 1 } });
  const [match] = (await organiser.get('/matches')).items;
  await organiser.put(`/fixtures/${id}/ruling`, { ruling: 'void' });

  const { page } = await openPhone({ player: organiser, path: `/matches/${match.id}` });

  await expect(page.getByText('This fixture is void')).toBeVisible();
});
