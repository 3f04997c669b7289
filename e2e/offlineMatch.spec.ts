import { createPlayer, expect, test } from './support/fixtures';
import {
  buildLineupsWith,
  createRatedPlayers,
  getScore,
  pressButton,
  recordGoal,
  startMatch,
} from './support/recording';
import { scheduleMatch } from './support/scheduledMatch';

function waitUntilStored(page, key: string, text: string) {
  return page.waitForFunction(item => localStorage.getItem(item.key)?.includes(item.text), { key, text });
}

async function setLineup(page, team: string, ...names: string[]) {
  await page
    .getByRole('tab', { name: team })
    .or(page.getByRole('radio', { name: team }))
    .click();
  await pressButton(page, 'Add player');
  for (const name of names) {
    await pressButton(page, new RegExp(`^${name}`));
  }
  await pressButton(page, /^Done/);
  await pressButton(page, 'Fill with guests');
}

test('a rated match is created from cached players and recorded offline, with a restart in the middle', async ({
  openPhone,
}) => {
  const [player, ...connections] = await createRatedPlayers();
  for (const connection of connections) {
    await player.post(`/circle/players/${connection.id}/request`);
    await connection.post(`/circle/players/${player.id}/accept`);
  }
  const phone = await openPhone({ player });
  const { page } = phone;
  await expect(page.getByText('No matches yet')).toBeVisible();
  await waitUntilStored(page, 'persist:queryCache', 'getHomeFeed');
  await waitUntilStored(page, 'persist:queryCache', 'Ivan Novak');
  await phone.setOnline(false);
  await phone.open();

  await pressButton(page, 'Create match');
  await page.getByLabel('Home side').fill('Reds');
  await page.getByLabel('Away side').fill('Blues');
  await pressButton(page, 'Create match');
  await pressButton(page, 'Set line-ups');
  await setLineup(page, 'Reds', 'Rafa Silva', 'Dami Okafor');
  await setLineup(page, 'Blues', 'Kofi Mensah', 'Ivan Novak');
  await pressButton(page, 'Save');
  await pressButton(page, 'Record match');
  await pressButton(page, 'Kick off');
  await recordGoal(page, 'Reds', 'Rafa Silva');
  await recordGoal(page, 'Reds', 'Dami Okafor');
  await pressButton(page, 'Undo');
  await pressButton(page, 'End half');
  await expect(page.getByRole('button', { name: 'Start 2nd half' })).toBeVisible();

  await phone.open();
  await pressButton(page, 'Continue recording');
  await pressButton(page, 'Start 2nd half');
  await recordGoal(page, 'Blues', 'Not sure');
  await recordGoal(page, 'Reds', 'Rafa Silva');
  await pressButton(page, 'Full time');
  await pressButton(page, 'Finish match');
  await expect(page.getByRole('heading', { name: 'Full time' })).toBeVisible();
  expect((await player.get('/matches')).items).toEqual([]);
  await phone.setOnline(true);

  await expect
    .poll(async () => (await player.get('/matches')).items)
    .toMatchObject([{ status: 'finished', score: { home: 2, away: 1 }, ratingChange: 16 }]);
});

test('an upcoming match that was never opened on this phone can be recorded offline', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const phone = await openPhone({ player, deviceId: match.deviceId });
  const { page } = phone;
  await waitUntilStored(page, 'persist:matchCache', match.id);
  await phone.setOnline(false);

  await phone.open(`${match.path}/console`);
  await pressButton(page, 'Kick off');
  await pressButton(page, 'Goal, Reds');
  await pressButton(page, 'Done');

  await expect(getScore(page, 1, 0)).toBeVisible();
});

test('a live match that was handed over and never opened can be recorded offline', async ({ openPhone }) => {
  const players = await createRatedPlayers();
  const [firstRecorder, newRecorder] = players;
  const match = await startMatch(firstRecorder, { lineups: buildLineupsWith(players) });
  const phone = await openPhone({ player: newRecorder, path: '/settings' });
  const { page } = phone;
  await waitUntilStored(page, 'persist:matchCache', match.id);
  await firstRecorder.post(`${match.path}/hand-over`, { deviceId: match.deviceId, userId: newRecorder.id });
  await waitUntilStored(page, 'persist:matchCache', String.raw`isRecordingDevice\":true`);
  await phone.setOnline(false);

  await phone.open(`${match.path}/console`);
  await recordGoal(page, 'Reds', 'Rafa Silva');
  await phone.setOnline(true);

  await expect.poll(async () => (await firstRecorder.get(match.path)).score).toEqual({ home: 1, away: 0 });
});
