import { createPlayer, expect, readSignInCode, test } from './support/fixtures';
import {
  buildLineupsWith,
  createRatedPlayers,
  getScore,
  listTimelineRows,
  pressButton,
  recordCard,
  recordGoal,
  startMatch,
} from './support/recording';

async function openConsole(openPhone) {
  const player = await createPlayer();
  const match = await startMatch(player);
  const phone = await openPhone(match.phoneOptions);
  await expect(getScore(phone.page, 0, 0)).toBeVisible();
  const listServerEvents = async () =>
    (await player.get(match.path)).events.flatMap(event => (event.type === 'period' ? [] : event.playerId));
  return { player, match, phone, page: phone.page, listServerEvents };
}

test('two cards that are logged offline reach the viewer in order on reconnection', async ({ openPhone }) => {
  const { match, phone, page } = await openConsole(openPhone);
  const { page: viewerPage } = await openPhone({ player: await createPlayer(), path: match.path });
  await expect(getScore(viewerPage, 0, 0)).toBeVisible();

  await phone.setOnline(false);
  await recordCard(page, 'Reds', 'Tom Reid', 'Yellow');
  await recordCard(page, 'Blues', 'Ben Adler', 'Red');
  await expect(page.getByText('No signal. 2 events are saved on this phone.')).toBeVisible();
  expect(await listTimelineRows(viewerPage)).toEqual([]);
  await phone.setOnline(true);

  await expect
    .poll(() => listTimelineRows(viewerPage))
    .toEqual([expect.stringContaining('Yellow card, Tom'), expect.stringContaining('Red card, Ben')]);
});

test('commands are sent although the phone wrongly reports that it is offline', async ({ openPhone }) => {
  const { phone, page, listServerEvents } = await openConsole(openPhone);

  await phone.setReportedOnline(false);
  await recordCard(page, 'Reds', 'Tom Reid');
  await recordCard(page, 'Blues', 'Ben Adler');

  await expect.poll(listServerEvents).toEqual(['TomReid', 'BenAdler']);
});

test('a goal whose response is lost is counted once after a restart', async ({ openPhone }) => {
  const { phone, page, listServerEvents } = await openConsole(openPhone);
  await page.route(/commands$/, route => route.fetch().then(() => route.abort()));
  await recordGoal(page, 'Reds', 'Rafa Silva');
  await expect.poll(listServerEvents).toEqual(['RafaSilva']);

  await phone.restoreRequests();
  await Promise.all([page.waitForResponse(/commands$/), page.reload()]);

  await expect(getScore(page, 1, 0)).toBeVisible();
  expect(await listServerEvents()).toEqual(['RafaSilva']);
});

test('a rejected card is shown, and Discard lets the later one through', async ({ openPhone }) => {
  const { phone, page, listServerEvents } = await openConsole(openPhone);
  await phone.stubRequests(/commands$/, { code: 'FORBIDDEN', message: 'Injected by the test' }, 403);
  await recordCard(page, 'Reds', 'Tom Reid');
  await expect(page.getByRole('alert')).toContainText(/Not accepted: .*Yellow card · Tom Reid/);
  await phone.restoreRequests();
  await recordCard(page, 'Blues', 'Ben Adler');

  await pressButton(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect.poll(listServerEvents).toEqual(['BenAdler']);
});

test('Home leads to a match whose queue was rejected in the background', async ({ openPhone }) => {
  const { phone, page } = await openConsole(openPhone);
  await phone.stubRequests(/commands$/, { code: 'FORBIDDEN', message: 'Injected by the test' }, 403);
  await recordCard(page, 'Reds', 'Tom Reid');
  await expect(page.getByText('Yellow card').first()).toBeVisible();

  await phone.open();
  await pressButton(page, 'Review');

  await expect(page.getByText(/Not accepted: .*Yellow card · Tom Reid/)).toBeVisible();
});

test('an expired session keeps unsent events until the player signs in again', async ({ openPhone }) => {
  const { player, phone, page, listServerEvents } = await openConsole(openPhone);
  await phone.setOnline(false);
  await recordCard(page, 'Reds', 'Tom Reid');
  await player.delete('/auth/session');
  await phone.setOnline(true);

  await page.getByLabel('Email').fill(player.email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(await readSignInCode(player.email));

  Object.assign(player, await createPlayer({ email: player.email }));
  await expect.poll(listServerEvents).toEqual(['TomReid']);
});

test('signing out warns about unsent events', async ({ openPhone }) => {
  const { phone, page } = await openConsole(openPhone);
  await phone.setOnline(false);
  await recordCard(page, 'Reds', 'Tom Reid');
  await expect(page.getByText('1 event is saved')).toBeVisible();

  await phone.open('/settings');
  await pressButton(page, /^Sign out/);

  await expect(page.getByRole('dialog')).toContainText('1 change is saved only on this phone');
});

test('a phone that was taken over while offline takes the match back and sends its events', async ({ openPhone }) => {
  const { player, match, phone, page, listServerEvents } = await openConsole(openPhone);
  await phone.setOnline(false);
  await recordGoal(page, 'Reds', 'Rafa Silva');
  const { page: otherPage } = await openPhone({ player, path: `${match.path}/console` });
  await pressButton(otherPage, 'Take over');
  await otherPage.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
  await expect(otherPage.getByRole('button', { name: 'Goal, Reds', exact: true })).toBeVisible();

  await phone.setOnline(true);
  await expect(page.getByRole('alert')).toContainText('Goal · Rafa Silva');
  await pressButton(page, 'Take back and send');

  await expect.poll(listServerEvents).toEqual(['RafaSilva']);
  await expect(otherPage.getByText('Your other phone is recording')).toBeVisible();
});

test('the recorder hands over to a listed player, who then records', async ({ openPhone }) => {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  const { page } = await openPhone(match.phoneOptions);
  const { page: teammatePage } = await openPhone({ player: players[1], path: match.path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Hand over recording');
  await pressButton(page, /^Dami Okafor/);
  await pressButton(page, 'Hand over');
  await pressButton(teammatePage, 'Continue recording');
  await recordGoal(teammatePage, 'Blues', 'Ivan Novak');

  await expect(page.getByRole('heading', { name: 'Dami Okafor is recording' })).toBeVisible();
  await expect(getScore(page, 0, 1)).toBeVisible();
});

test('Home offers Continue recording once a live match is handed over to the user', async ({ openPhone }) => {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  const { page } = await openPhone({ player: players[1] });
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeHidden();

  await players[0].post(`${match.path}/hand-over`, { deviceId: match.deviceId, userId: players[1].id });
  await pressButton(page, 'Continue recording');

  await expect(page.getByRole('button', { name: 'Goal, Reds' })).toBeVisible();
});

test('Home stops offering Continue recording once the match is handed over to another player', async ({
  openPhone,
}) => {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  const { page } = await openPhone({ ...match.phoneOptions, path: '/' });
  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeVisible();

  await players[0].post(`${match.path}/hand-over`, { deviceId: match.deviceId, userId: players[1].id });

  await expect(page.getByRole('button', { name: 'Continue recording' })).toBeHidden();
});
