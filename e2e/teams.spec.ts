import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersWithSurname, scrollUntilListed } from './support/playerSearch';
import { SAMPLE_IMAGE } from './support/sampleImage';
import { scheduleMatch } from './support/scheduledMatch';
import { createInvitePath, createTeam } from './support/teams';

const TEAMMATE_NAMES = ['Nils Berg', 'Sam Patel', 'Tom Reid', 'Dami Okafor'];

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a line-up with 6 starters for a 5v5 match of a team of 5 is refused', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Five Alive', TEAMMATE_NAMES);
  const { page } = await openPhone({ player: captain, path: team.path });

  await getButton(page, 'Create match').click();
  await page.getByRole('radio', { name: '5v5' }).click();
  await page.getByLabel('Away side', { exact: true }).fill('Bibs');
  await getButton(page, 'Create match').click();
  await getButton(page, 'Set line-ups').click();
  await expect(page.getByText('5 of 5 starters')).toBeVisible();
  await getButton(page, 'Add player').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Leo');
  await getButton(page, /as a guest/).click();
  await getButton(page, /^Done · 6 of 5 starters/).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('5 starters required')).toBeVisible();
});

test('a new team gets its colours, suggested short name and uploaded badge', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone({ player, path: '/teams', device: { pickedImage: SAMPLE_IMAGE } });

  await getButton(page, 'Create team').click();
  await page.getByLabel('Team name').fill(' FC Clapton  Comets ');
  await page.getByRole('radiogroup', { name: 'Main colour' }).getByRole('radio', { name: 'Navy' }).click();
  await page.getByRole('group', { name: 'Team badge' }).getByRole('button').click();
  await getButton(page, 'Create team').click();

  await expect(page.getByRole('heading', { name: 'FC Clapton Comets' })).toBeVisible();
  await expect
    .poll(async () => (await player.get('/teams')).items)
    .toMatchObject([
      { shortName: 'CLA', colours: ['#1E3A8A', expect.anything()], badgeUrl: expect.stringMatching(/^\/media\//) },
    ]);
});

test('the team form keeps its input when saving fails', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/teams' });
  const { page } = phone;
  await getButton(page, 'Create team').click();
  await page.getByLabel('Team name').fill('Clapton Comets');
  await phone.setOnline(false);

  await getButton(page, 'Create team').click();

  await expect(page.getByRole('alert')).toContainText('Rondo can’t be reached');
  await expect(page.getByLabel('Team name')).toHaveValue('Clapton Comets');
});

test('a captain adds a player by search and gives them a number and the captaincy', async ({ openPhone }) => {
  const captain = await createPlayer();
  await createPlayer({ displayName: 'Zoë Quintanilla' });
  const team = await createTeam(captain, 'Search Party');
  const { page } = await openPhone({ player: captain, path: `${team.path}/roster` });

  await getButton(page, 'Add player').click();
  await page.getByLabel('Search players by name').fill('zoe quint');
  await getButton(page, /^Zoë Quintanilla/).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Zoë Quintanilla').click();
  await page.getByLabel('Shirt number').fill('9');
  await page.getByRole('switch', { name: 'Captain' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Zoë Quintanilla, number 9, Captain')).toBeVisible();
});

test('a shirt number that is in use names its wearer', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Number Nines');
  await captain.post(`${team.path}/members`, { guestName: 'Leo', shirtNumber: 9 });
  const { page } = await openPhone({ player: captain, path: `${team.path}/roster` });

  await getButton(page, 'Add guest').click();
  await page.getByLabel('Guest’s name').fill('Max');
  await page.getByLabel('Shirt number').fill('9');
  await page.getByRole('dialog').getByRole('button', { name: 'Add guest' }).click();

  await expect(page.getByText('Leo already wears 9')).toBeVisible();
});

test('a guest’s details survive closing the sheet', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Second Thoughts');
  const { page } = await openPhone({ player: captain, path: `${team.path}/roster` });
  await getButton(page, 'Add guest').click();
  await page.getByLabel('Guest’s name').fill('Max');

  await getButton(page, 'Close').click();
  await expect(page.getByLabel('Guest’s name')).toHaveCount(0);
  await getButton(page, 'Add guest').click();

  await expect(page.getByLabel('Guest’s name')).toHaveValue('Max');
});

test('the player search loads its next page on scroll', async ({ openPhone }) => {
  const surname = await createPlayersWithSurname(35);
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Long List');
  const { page } = await openPhone({ player: captain, path: `${team.path}/roster` });
  await getButton(page, 'Add player').click();
  await page.getByLabel('Search players by name').fill(surname);

  await scrollUntilListed(page, surname, 35);
});

test('a player joins through the link that a captain copies', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Open Door');
  const captainPhone = await openPhone({ player: captain, path: `${team.path}/roster` });
  await getButton(captainPhone.page, 'Invite link').click();
  await getButton(captainPhone.page, 'Copy link').click();
  const link = await captainPhone.page.evaluate(() => window.fakes!.device.clipboardText!);

  const { page } = await openPhone({ player: await createPlayer(), path: new URL(link).pathname });
  await getButton(page, 'Join team').click();

  await expect(page.getByRole('tab', { name: 'Squad' })).toBeVisible();
  await expect(page.getByText('London · 2 players')).toBeVisible();
});

test('a revoked invite link says that it no longer works', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Closed Shop');
  const path = await createInvitePath(captain, team.path);
  await captain.delete(`${team.path}/invites`);

  const { page } = await openPhone({ player: await createPlayer(), path });

  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('a team that a player leaves is gone from their list', async ({ openPhone }) => {
  const team = await createTeam(await createPlayer(), 'Short Stay', ['Tom Reid']);
  const { page } = await openPhone({ player: team.players[0], path: '/teams' });
  await getButton(page, /^Short Stay/).click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Leave team').click();
  await page.getByRole('dialog', { name: 'Leave Short Stay?' }).getByRole('button', { name: 'Leave team' }).click();
  await expect(page.getByText('You left Short Stay')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No team yet')).toBeVisible();
});

test('a captain takes their team out of a match that a stranger scheduled', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Not Us');
  const match = await scheduleMatch(await createPlayer(), { away: team.side });
  const { page } = await openPhone({ player: captain, path: match.path });

  await getButton(page, 'More options').click();
  await getButton(page, 'Take Not Us out of this match').click();
  await getButton(page, 'Take out').click();

  await expect.poll(async () => (await captain.get(match.path)).away).toMatchObject({ name: 'Not Us', teamId: null });
});

test('Create match finds an opponent by search', async ({ openPhone }) => {
  const opponent = await createTeam(await createPlayer(), 'Atlético Peñarol');
  const player = await createPlayer();
  const { page } = await openPhone({ player, path: '/matches/new' });

  await page.getByLabel('Home side', { exact: true }).fill('Bibs');
  await getButton(page, 'Pick the away team').click();
  await page.getByLabel('Search teams').fill('penarol');
  await getButton(page, /^Atlético Peñarol/).click();
  await getButton(page, 'Create match').click();

  await expect
    .poll(async () => (await player.get('/matches')).items)
    .toMatchObject([{ away: { teamId: opponent.id } }]);
});

test("a line-up starts from the team's last one after a relaunch without signal", async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'No Signal', TEAMMATE_NAMES);
  const participants = [...team.players, captain].map(({ id }, slot) => ({
    participantId: randomUUID(),
    userId: id,
    guestName: null,
    shirtNumber: null,
    starter: true,
    slot,
  }));
  const lastMatch = await scheduleMatch(captain, { home: team.side });
  await lastMatch.sendCommands({ kind: 'kickOff', lineups: { home: { formation: '3-1', participants }, away: null } });
  const phone = await openPhone({ player: captain });
  const { page } = phone;
  await page.waitForFunction(() => localStorage.getItem('persist:queryCache')?.includes('lastLineup'));

  await phone.setOnline(false);
  await phone.open(team.path);
  await getButton(page, 'Create match').click();
  await page.getByRole('radio', { name: '5v5' }).click();
  await page.getByLabel('Away side', { exact: true }).fill('Bibs');
  await getButton(page, 'Create match').click();
  await getButton(page, 'Set line-ups').click();

  await expect(page.getByRole('radio', { name: '3-1' })).toBeChecked();
  await expect(page.getByText('5 of 5 starters')).toBeVisible();
});
