import type { Page } from '@playwright/test';
import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
import { scheduleMatch } from '../support/scheduledMatch';
import { createInvitePath, createTeam } from '../support/teams';

const LONG_TEAM_NAME = 'Walthamstow Wanderers Veterans Second XI';
const LONG_PLAYER_NAME = 'Maximilian Featherstonehaugh-Cholmondley';

async function getOwnTeamPath(player) {
  return `/teams/${(await player.get('/teams')).items[0].id}`;
}

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

defineScene('teams', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/teams');
  await page.getByLabel('Search all teams').fill('ca');
  await expect(page.getByRole('button', { name: 'Canal Rovers, London' })).toBeVisible();
  await capture('search');
  await page.getByLabel('Search all teams').fill('zzz');
  await expect(page.getByText('No teams found')).toBeVisible();
  await capture('no-match');
  await clickButton(page, 'Clear search');
  await expect(page.getByRole('button', { name: /^Hackney Wick/ })).toBeVisible();
});

defineScene('team-form', { main: true, player: {} }, async ({ phone, page, capture }) => {
  await phone.open('/teams');
  await expect(page.getByText('No team yet')).toBeVisible();
  await capture('entry');
  await clickButton(page, 'Create team');
  await clickButton(page, 'Create team');
  await capture('errors');
  await page.getByLabel('Team name').fill('Clapton Comets');
});

defineScene('team', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(await getOwnTeamPath(player));
  for (const name of ['Fixtures', 'Results', 'Squad']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(name.toLowerCase());
  }
  await clickButton(page, 'More options');
  await capture('menu');
  await clickButton(page, 'Close');
  await page.getByRole('tab', { name: 'Overview' }).click();
  await page.getByText('Top scorers').scrollIntoViewIfNeeded();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 2000);
  await capture('scorers');
  await page.getByRole('button', { name: 'Create match' }).scrollIntoViewIfNeeded();
});

defineScene('team-edit', {}, async ({ phone, page, player, capture }) => {
  await phone.open(await getOwnTeamPath(player));
  await clickButton(page, 'More options');
  await clickButton(page, 'Edit team');
  await expect(page.getByLabel('Team name')).toHaveValue('Hackney Wick');
  await capture('filled');
  await page.getByLabel('Team name').fill(LONG_TEAM_NAME);
  await phone.setOnline(false);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('offline');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('team-states', {}, async ({ phone, page, player, capture }) => {
  const path = await getOwnTeamPath(player);
  await phone.stallRequests(/^\/teams/);
  await phone.open(path);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await phone.failRequests(/^\/teams/);
  await phone.open(path);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await clickButton(page, 'Try again');
  await expect(page.getByText('Top scorers')).toBeAttached();
  await phone.setOnline(false);
});

defineScene(
  'team-new',
  { main: true, player: { displayName: LONG_PLAYER_NAME } },
  async ({ phone, page, player, capture }) => {
    const team = await createTeam(player, LONG_TEAM_NAME, [], ['#FFFFFF', '#111827']);
    await phone.open(`${team.path}/roster`);
    await expect(page.getByText(LONG_PLAYER_NAME)).toBeVisible();
    await capture('roster');
    await phone.open(team.path);
    await page.getByRole('tab', { name: 'Fixtures' }).click();
    await expect(page.getByText('No fixtures')).toBeVisible();
    await capture('fixtures');
    await page.getByRole('tab', { name: 'Overview' }).click();
    await expect(page.getByText('No results yet')).toBeVisible();
  },
);

defineScene('team-roster', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(`${await getOwnTeamPath(player)}/roster`);
  const buttonNamesBySuffix = { player: 'Add player', guest: 'Add guest', invite: 'Invite link', member: /^Sam Patel/ };
  for (const [suffix, name] of Object.entries(buttonNamesBySuffix)) {
    await clickButton(page, name);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(suffix);
    await clickButton(page, 'Close');
  }
});

defineScene('team-invite', { main: true, player: {} }, async ({ phone, page, capture }) => {
  await phone.open('/invites/no-such-token');
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await capture('invalid');
  const captain = await createPlayer({ email: 'theo.marsh@rondo.example' });
  await phone.open(await createInvitePath(captain, await getOwnTeamPath(captain)));
  await expect(page.getByRole('button', { name: 'Join team' })).toBeVisible();
});

defineScene('team-picker', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/matches/new');
  await clickButton(page, 'Pick the away team');
  await expect(page.getByLabel('Search teams')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Search teams').fill('zzz');
  await expect(page.getByText('No teams found')).toBeVisible();
  await capture('no-match');
  await page.getByLabel('Search teams').fill('c');
  await expect(page.getByRole('button', { name: 'Canal Rovers, London' })).toBeVisible();
});

defineScene('team-picker-offline', { player: {} }, async ({ phone, page, capture }) => {
  await phone.open('/matches/new');
  await clickButton(page, 'Pick the away team');
  await expect(page.getByText('Which team?')).toBeInViewport();
  await capture('entry');
  await phone.setOnline(false);
  await page.getByLabel('Search teams').fill('canal');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

defineScene('team-player-search', { main: true }, async ({ phone, page, player, capture }) => {
  await createPlayer({ displayName: LONG_PLAYER_NAME });
  await phone.open(`${await getOwnTeamPath(player)}/roster`);
  await clickButton(page, 'Add player');
  const searchField = page.getByLabel('Search players by name');
  await expect(searchField).toBeInViewport({ ratio: 1 });
  await searchField.fill('zzz');
  await expect(page.getByText('No players found')).toBeVisible();
  await capture('no-match');
  await phone.setOnline(false);
  await searchField.fill('ma');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await capture('offline');
  await phone.setOnline(true);
  await searchField.fill('m');
  await expect(page.getByText(LONG_PLAYER_NAME)).toBeVisible();
});

defineScene('team-guest-form', { main: true }, async ({ phone, page, player }) => {
  await phone.open(`${await getOwnTeamPath(player)}/roster`);
  await clickButton(page, 'Add guest');
  await expect(page.getByLabel('Shirt number')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Shirt number').fill('4');
  await page.getByRole('dialog').getByRole('button', { name: 'Add guest' }).click();
  await expect(page.getByText('Sam Patel already wears 4')).toBeVisible();
});

defineScene('team-remove-member', { player: {} }, async ({ phone, page, player }) => {
  const team = await createTeam(player, LONG_TEAM_NAME, [LONG_PLAYER_NAME]);
  await phone.open(`${team.path}/roster`);
  await clickButton(page, LONG_PLAYER_NAME);
  await clickButton(page, 'Remove from team');
  await expect(page.getByText(`Remove ${LONG_PLAYER_NAME}?`)).toBeVisible();
});

defineScene('team-invite-link', {}, async ({ phone, page, player, capture }) => {
  await phone.open(`${await getOwnTeamPath(player)}/roster`);
  await phone.stallRequests(/\/invites$/);
  await clickButton(page, 'Invite link');
  await capture('loading');
  await clickButton(page, 'Close');
  await phone.failRequests(/\/invites$/);
  await clickButton(page, 'Invite link');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('error');
  await clickButton(page, 'Turn off all invite links');
  await expect(page.getByText('Turn off all invite links?')).toBeVisible();
});

defineScene('team-invite-member', { player: {} }, async ({ phone, page, player }) => {
  const team = await createTeam(player, LONG_TEAM_NAME);
  await phone.open(await createInvitePath(player, team.path));
  await expect(page.getByRole('button', { name: 'View team' })).toBeVisible();
});

defineScene('team-visitor', { player: {} }, async ({ phone, page }) => {
  await phone.open(await getOwnTeamPath(await createPlayer({ email: 'theo.marsh@rondo.example' })));
  await clickButton(page, 'More options');
  await expect(page.getByRole('button', { name: 'Report team' })).toBeVisible();
});

defineScene('team-read-only', { player: {} }, async ({ phone, page, player }) => {
  const team = await createTeam(player, 'Clapton Comets');
  await player.delete(`${team.path}/members/${(await player.get(team.path)).members[0].id}`);
  await phone.open(team.path);
  await expect(page.getByText(/^Nobody runs this team/)).toBeVisible();
});

defineScene('team-detach', { player: {} }, async ({ phone, page, player, capture }) => {
  const team = await createTeam(player, LONG_TEAM_NAME);
  await phone.open((await scheduleMatch(await createPlayer(), { away: team.side })).path);
  await clickButton(page, 'More options');
  await capture('menu');
  await clickButton(page, `Take ${LONG_TEAM_NAME} out of this match`);
  await expect(page.getByRole('button', { name: 'Take out' })).toBeVisible();
});
