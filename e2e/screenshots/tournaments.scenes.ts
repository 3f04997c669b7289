import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
import { createTeam } from '../support/teams';
import { createDraft, enterResults, listPlayableFixtures, startTournament } from '../support/tournaments';

const LONG_NAMES = [
  'Walthamstow Wanderers Veterans Second XI',
  'Stoke Newington Old Boys Athletic Club',
  'Real Sociedad de Peckham',
  'Bow',
];
const LONG_TOURNAMENT_NAME = 'Hackney and Leyton Sunday League Veterans Challenge Cup 2027';

const pressButton = (page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const openTab = (page, name: string) => page.getByRole('tab', { name }).click();

async function openSeededTournament({ phone, page, player }, name: string) {
  const { id } = (await player.get('/tournaments')).items.find(tournament => tournament.name === name);
  await phone.open(`/tournaments/${id}`);
  await expect(page.getByRole('tab', { name: 'Fixtures' })).toBeVisible();
}

async function openList({ phone, page }) {
  await phone.open('/matches');
  await pressButton(page, 'Tournaments');
}

defineScene('tournaments', { main: true }, async context => {
  await openList(context);
  await expect(context.page.getByRole('button', { name: /^Winter Cup, Groups/ })).toBeVisible();
});

defineScene('tournament-form', { main: true, player: {} }, async context => {
  const { page, capture } = context;
  await openList(context);
  await expect(page.getByText('No tournaments yet')).toBeVisible();
  await capture('empty-list');
  await pressButton(page, 'Create tournament');
  await expect(page.getByText('New tournament')).toBeVisible();
  await page.getByRole('radio', { name: 'Groups + knockout' }).click();
  await page.getByRole('switch', { name: 'Schedule times and pitches' }).click();
  await pressButton(page, 'Increase Minutes a slot');
  await capture('schedule');
  await pressButton(page, 'Create tournament');
  await page.getByText('Enter a name of 2 to 60 characters').scrollIntoViewIfNeeded();
});

defineScene('tournament-draft', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  await phone.open(await createDraft(player, [], { format: 'mixed', teamCount: 6, groupsCount: 2 }));
  await expect(page.getByText('Who’s playing?')).toBeVisible();
  await capture('empty');
  await pressButton(page, 'Find a team');
  await capture('teams');
  await pressButton(page, 'Close');
  await pressButton(page, 'Type names');
  await expect(page.getByLabel('Team names')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Team names').fill([...LONG_NAMES, 'Old Street Stars'].join('\n'));
  await capture('names');
  await pressButton(page, 'Add 5 teams');
  await pressButton(page, 'Change seeding');
  await capture('seeding');
  await pressButton(page, 'Close');
});

defineScene('tournament-table', { main: true }, async context => {
  const { page, capture } = context;
  await openSeededTournament(context, 'Winter Cup');
  for (const mode of ['Full', 'Form']) {
    await page.getByRole('radio', { name: mode }).click();
    await capture(mode.toLowerCase());
  }
  await page.getByRole('radio', { name: 'Short' }).click();
  await pressButton(page, /Bow United, played/);
  await capture('team');
  await pressButton(page, 'Withdraw from tournament');
  await capture('withdrawal');
  await pressButton(page, 'Close');
});

defineScene('tournament-fixtures', { main: true }, async context => {
  const { page, capture } = context;
  await openSeededTournament(context, 'Winter Cup');
  await openTab(page, 'Fixtures');
  await pressButton(page, /Canal Rovers.*Pitch/);
  await capture('actions');
  await pressButton(page, 'Assign recorder');
  await capture('recorder');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Delay remaining fixtures');
  await capture('delay');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, 'Rename');
  await capture('rename');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await pressButton(page, /^Teams$/);
  await capture('teams');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Results' }).click();
  await capture('results');
  await page.getByRole('radio', { name: 'To play' }).click();
});

defineScene('tournament-scorers', { main: true }, async context => {
  await openSeededTournament(context, 'Winter Cup');
  await openTab(context.page, 'Bracket');
  await context.capture('undrawn-bracket');
  await openTab(context.page, 'Scorers');
});

defineScene('tournament-bracket', { main: true }, async context => {
  await openSeededTournament(context, 'Autumn Shield');
  await context.capture('final');
  await context.page.getByRole('radio', { name: 'Quarter-finals' }).click();
});

defineScene('tournament-champion', { main: true }, async context => {
  await openSeededTournament(context, 'Autumn Shield');
  await pressButton(context.page, /^Champions/);
  await expect(context.page.getByText('How they won it')).toBeVisible();
});

defineScene('tournament-64-teams', { player: {} }, async ({ phone, page, player, capture }) => {
  const names = Array.from({ length: 64 }, (_, index) => LONG_NAMES[index] ?? `Athletic ${index + 1}`);
  const path = await startTournament(player, names, { format: 'knockout' });
  await enterResults(player, path, fixture => [fixture.indexInRound % 3 === 1 ? 0 : 2, 1]);
  await phone.open(path);
  await pressButton(page, /^Walthamstow.* v /);
  await pressButton(page, 'Enter result');
  await pressButton(page, /^Increase Walthamstow.* penalties/);
  await capture('shootout');
  await pressButton(page, 'Close');
  await capture('discard');
  await pressButton(page, 'Discard');
  await page.getByRole('radio', { name: 'Round of 64' }).click();
});

defineScene('tournament-tie', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const path = await startTournament(player, LONG_NAMES, { format: 'mixed' });
  await enterResults(player, path, ({ home, away }) => [home === 'Bow' ? 0 : 1, away === 'Bow' ? 0 : 1]);
  await phone.open(path);
  await pressButton(page, 'Pick the order');
  await capture('order');
  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: 'Full' }).click();
});

defineScene('tournament-match', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const path = await startTournament(player, LONG_NAMES);
  const [{ home, away }] = await listPlayableFixtures(player, path);
  await phone.open('/');
  await pressButton(page, 'Create match');
  await page.getByRole('radio', { name: 'Tournament fixture' }).click();
  await capture('fixtures');
  await pressButton(page, `${home} v ${away}`);
  await capture('details');
  await pressButton(page, 'Open match');
  await openTab(page, 'Table');
  await expect(page.getByRole('button', { name: 'View tournament' })).toBeVisible();
});

defineScene('tournament-states', { player: {} }, async ({ phone, page, player, capture }) => {
  const path = await startTournament(player, LONG_NAMES);
  await phone.stallRequests(path);
  await phone.open(path);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
  await phone.restoreRequests();
  await phone.failRequests(`${path}/scorers`);
  await phone.open(path);
  await openTab(page, 'Scorers');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText('No scorers yet')).toBeVisible();
  await capture('empty');
  await phone.setOnline(false);
  await openTab(page, 'Table');
  await expect(page.getByRole('status').getByText(/You’re offline/)).toBeVisible();
});

defineScene('tournament-draft-menu', { player: {} }, async ({ phone, page, player, capture }) => {
  await phone.open(await createDraft(player, LONG_NAMES, { name: LONG_TOURNAMENT_NAME, teamCount: 6 }));
  await pressButton(page, 'Generate fixtures');
  await capture('too-few');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await capture('actions');
  await pressButton(page, 'Delete tournament');
  await expect(page.getByText(`Delete ${LONG_TOURNAMENT_NAME}?`)).toBeVisible();
});

defineScene('tournament-seeding', { main: true, player: {} }, async ({ phone, page, player }) => {
  const names = Array.from({ length: 64 }, (_, index) => LONG_NAMES[index] ?? `Athletic ${index + 1}`);
  await phone.open(await createDraft(player, names));
  await pressButton(page, 'Change seeding');
  await expect(page.getByRole('button', { name: 'Save order' })).toBeInViewport();
});

defineScene('tournament-redraw', { player: {} }, async ({ phone, page, player, capture }) => {
  await phone.open(await startTournament(player, LONG_NAMES));
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Change teams or format');
  await expect(page.getByText('Clear the fixtures?')).toBeVisible();
});

defineScene('tournament-rulings', { player: {} }, async ({ phone, page, player, capture }) => {
  const path = await startTournament(player, LONG_NAMES);
  const [played, awarded, voided] = await listPlayableFixtures(player, path);
  await player.put(`/fixtures/${played.id}/result`, { score: { home: 2, away: 1 } });
  await player.put(`/fixtures/${awarded.id}/ruling`, { ruling: 'home_walkover' });
  await player.put(`/fixtures/${voided.id}/ruling`, { ruling: 'void' });
  await phone.open(path);
  await openTab(page, 'Fixtures');
  await page.getByRole('radio', { name: 'Results' }).click();
  await pressButton(page, /Walkover$/);
  await capture('walkover');
  await pressButton(page, 'Close');
  await pressButton(page, /Full time$/);
  await capture('played');
  await pressButton(page, 'Void fixture');
  await expect(page.getByText('Replace the recorded match?')).toBeVisible();
});

defineScene('tournament-withdrawn', { player: {} }, async ({ phone, page, player }) => {
  const path = await startTournament(player, LONG_NAMES);
  const { entrants } = await player.get(path);
  await player.put(`${path}/entrants/${entrants[1].id}/withdrawal`, { policy: 'award_remaining' });
  await phone.open(path);
  await pressButton(page, /Withdrawn$/);
  await expect(page.getByRole('button', { name: 'Put back in the tournament' })).toBeVisible();
});

defineScene('tournament-captain', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const team = await createTeam(player, 'Clapton Comets');
  const organiser = await createPlayer({ displayName: 'Olga Ivanova' });
  await phone.open(await createDraft(organiser, [team, ...LONG_NAMES], { name: LONG_TOURNAMENT_NAME }));
  await pressButton(page, 'Clapton Comets');
  await capture('team');
  await pressButton(page, 'Take my team out');
  await capture('detach');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Report tournament');
  await capture('report');
  await pressButton(page, 'Close');
});

defineScene('tournament-long-names', { main: true, player: {} }, async ({ phone, page, player, capture }) => {
  const path = await startTournament(player, LONG_NAMES, { name: LONG_TOURNAMENT_NAME });
  await enterResults(player, path, ({ home, away }) => [home.length % 7, away.length % 7]);
  await phone.open('/tournaments');
  await expect(page.getByText(LONG_TOURNAMENT_NAME)).toBeVisible();
  await capture('list');
  await pressButton(page, /^Hackney and Leyton/);
  await openTab(page, 'Fixtures');
  await page.getByRole('radio', { name: 'To play' }).click();
  await expect(page.getByText('Nothing left to play')).toBeVisible();
  await capture('no-fixtures');
  await openTab(page, 'Table');
  await expect(page.getByRole('heading', { name: 'Table' })).toBeVisible();
});

defineScene('tournament-bracket-loading', { player: {} }, async ({ phone, page, player }) => {
  const path = await startTournament(player, LONG_NAMES, { format: 'knockout' });
  await phone.stallRequests(`${path}/bracket`);
  await phone.open(path);
  await expect(page.getByRole('tab', { name: 'Bracket' })).toBeVisible();
});

defineScene('tournament-deleted', { player: {} }, async ({ phone, page, player }) => {
  const path = await createDraft(player, []);
  await player.delete(path);
  await phone.open(path);
  await expect(page.getByText('This tournament is gone')).toBeVisible();
});
