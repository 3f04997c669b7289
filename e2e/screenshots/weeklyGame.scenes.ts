import { createPlayer } from '../support/api';
import { defineScene, expect } from '../support/scenes';
import { LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import { playAgain, playLastWeek } from '../support/weeklyGame';

const LONG_NAMES = [
  'Maximilian Featherstonehaugh-Cholmondely',
  'Oluwadamilola Adebayo-Williams',
  'Leo',
  'Zoë',
  'Big Dave',
];

async function findWeeklyGamePath(player, phase = 'upcoming') {
  const { items } = await player.get(`/matches?phase=${phase}`);
  return `/matches/${items.find(match => match.home.name === 'Bibs').id}`;
}

defineScene('play-again', { main: true }, async ({ phone, page, player }) => {
  await phone.open(await findWeeklyGamePath(player, 'ended'));
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
});

defineScene('availability', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(await findWeeklyGamePath(player));
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: /^Dami Okafor/ }).click();
  await capture('invite');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Big Dave, Guest' }).click();
  await capture('menu');
  await page.getByRole('button', { name: 'Remove from this game' }).click();
  await capture('remove');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByText('Open spare spots').evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture('settings');
  await page
    .getByRole('button', { name: 'Set line-ups' })
    .evaluate(element => element.scrollIntoView({ block: 'end' }));
});

defineScene('availability-waiting', { player: {} }, async ({ phone, page, player }) => {
  const organiser = await createPlayer({ displayName: LONG_NAMES[0] });
  const path = await playAgain(
    organiser,
    (await playLastWeek([organiser, player, ...LONG_NAMES.slice(1)], LONG_SIDE_NAMES)).path,
  );
  await organiser.patch(`${path}/availability`, { playerLimit: 5 });
  await player.put(`${path}/reply`, { reply: 'in' });
  await phone.open(path);
  await expect(page.getByText(/1st on the waiting list/)).toBeVisible();
});

defineScene('availability-empty', { player: {} }, async ({ phone, page, player }) => {
  await phone.open((await scheduleMatch(player)).path);
  await page.getByRole('tab', { name: 'Who’s in' }).click();
  await expect(page.getByText('Find out who’s playing')).toBeVisible();
});

defineScene('availability-loading', {}, async ({ phone, page, player }) => {
  await phone.stallRequests(/\/availability$/);
  await phone.open(await findWeeklyGamePath(player));
  await expect(page.getByRole('tab', { name: 'Who’s in' })).toBeVisible();
});

defineScene('availability-states', {}, async ({ phone, page, player, capture }) => {
  await phone.failRequests(/\/availability$/);
  await phone.open(await findWeeklyGamePath(player));
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');
  await phone.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Balance sides' })).toBeVisible();
  await phone.setOnline(false);
});

defineScene('availability-invite-guest', { main: true }, async ({ phone, page, player }) => {
  await phone.open(await findWeeklyGamePath(player));
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: /^Dami Okafor/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Ma');
  await expect(page.getByRole('button', { name: /^Marek Kowal/ })).toBeVisible();
});

defineScene('balance', { main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(`${await findWeeklyGamePath(player)}/balance`);
  await expect(page.getByText('Split 1 of 5')).toBeVisible();
  await capture('first');
  await page.getByRole('button', { name: 'Another split' }).click();
});

defineScene('balance-long-names', { player: {} }, async ({ phone, page, player }) => {
  const path = await playAgain(player, (await playLastWeek([player, ...LONG_NAMES], LONG_SIDE_NAMES)).path);
  await phone.open(`${path}/balance`);
  await expect(page.getByText('Dead level')).toBeVisible();
});

defineScene('balance-too-few', { player: {} }, async ({ phone, page, player }) => {
  await phone.open(`${(await scheduleMatch(player)).path}/balance`);
  await expect(page.getByText('Not ready to pick sides')).toBeVisible();
});

defineScene('balance-error', {}, async ({ phone, page, player }) => {
  await phone.failRequests(/\/splits$/);
  await phone.open(`${await findWeeklyGamePath(player)}/balance`);
  await expect(page.getByRole('button', { name: /again|retry/i })).toBeVisible();
});

defineScene('invitation', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/');
  await page.getByRole('radio', { name: 'I’m in' }).scrollIntoViewIfNeeded();
  await capture('home');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText('Owen Pryce asks: are you in?').evaluate(element => element.scrollIntoView({ block: 'center' }));
});

defineScene('open-games', { main: true, player: { email: 'eli.stone@rondo.example' } }, async ({ phone, page }) => {
  await phone.open('/games');
  await expect(page.getByRole('button', { name: 'Take a spot' })).toBeVisible();
});

defineScene('open-games-empty', { player: { city: 'Truro' } }, async ({ phone, page, capture }) => {
  await phone.open('/games');
  await expect(page.getByText('Fancy a game?')).toBeVisible();
  await capture('not-looking');
  await page.getByRole('button', { name: 'I’m looking for a game' }).click();
  await expect(page.getByText('No open spots right now')).toBeVisible();
});

defineScene('guests', { main: true }, async ({ phone, page, capture }) => {
  await phone.open('/circle');
  await expect(page.getByRole('button', { name: 'Open games' })).toBeVisible();
  await capture('entry');
  await page.getByRole('button', { name: 'Guests' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await capture('approve');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Big Dave/ }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeEnabled();
  await capture('link');
  await page.getByRole('button', { name: 'Close' }).last().click();
});

defineScene('guests-link-offline', {}, async ({ phone, page }) => {
  await phone.open('/guests');
  await expect(page.getByRole('button', { name: /^Big Dave/ })).toBeVisible();
  await phone.setOnline(false);
  await page.getByRole('button', { name: /^Big Dave/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('guests-empty', { player: {} }, async ({ phone, page }) => {
  await phone.open('/guests');
  await expect(page.getByText('No guests yet')).toBeVisible();
});

defineScene('guest-claim', { main: true, player: {} }, async ({ phone, page }) => {
  const recorder = await createPlayer({ displayName: 'Olga Ivanova' });
  await playLastWeek([recorder, ...LONG_NAMES.slice(0, 1), 'Leo Park', ...LONG_NAMES.slice(3), 'Kim']);
  const { token } = await recorder.post('/guest-claim-links', { guestName: 'Leo Park' });
  await phone.open(`/claims/${token}`);
  await expect(page.getByText('Are you Leo?')).toBeVisible();
});

defineScene('guest-claim-requested', { player: {} }, async ({ phone, page }) => {
  const recorder = await createPlayer({ displayName: LONG_NAMES[0] });
  await playLastWeek([recorder, ...LONG_NAMES.slice(1), 'Kim'], LONG_SIDE_NAMES);
  const { token } = await recorder.post('/guest-claim-links', { guestName: LONG_NAMES[1] });
  await phone.open(`/claims/${token}`);
  await page.getByRole('button', { name: /Claim them/ }).click();
  await expect(page.getByText(/^Sent\./)).toBeVisible();
});

defineScene('guest-claim-invalid', { player: {} }, async ({ phone, page }) => {
  await phone.open('/claims/expired-token');
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

defineScene('availability-full', { main: true, player: {} }, async ({ phone, page, player }) => {
  const organiser = await createPlayer();
  const lastWeek = await playLastWeek([organiser, player, 'Leo', 'Zoë', 'Kim', 'Big Dave']);
  const path = await playAgain(organiser, lastWeek.path);
  await organiser.patch(`${path}/availability`, { playerLimit: 5 });
  await phone.open(path);
  await expect(page.getByRole('radio', { name: 'Join waiting list' })).toBeVisible();
});
