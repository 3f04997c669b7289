import type { Page } from '@playwright/test';
import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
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

defineScene('team-edit', {}, async ({ phone, page, player }) => {
  await phone.open(await getOwnTeamPath(player));
  await clickButton(page, 'More options');
  await clickButton(page, 'Edit team');
  await expect(page.getByLabel('Team name')).toHaveValue('Hackney Wick');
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

defineScene('team-picker', {}, async ({ phone, page }) => {
  await phone.open('/matches/new');
  await clickButton(page, 'Pick the away team');
  await page.getByLabel('Search teams').fill('c');
  await expect(page.getByRole('button', { name: 'Canal Rovers, London' })).toBeVisible();
});
