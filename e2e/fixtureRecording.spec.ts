import { recordFinalOffline } from './support/finalRecording';
import { createPlayer, expect, test } from './support/fixtures';
import { finishMatch, pressButton } from './support/recording';
import { scheduleMatch } from './support/scheduledMatch';
import { createTeam } from './support/teams';
import {
  getButton,
  kickOffFixture,
  listPlayableFixtures,
  openTab,
  saveResult,
  startTournament,
} from './support/tournaments';

const HEARTBEAT_TIMEOUT_MS = 3 * 60_000;

async function assignFixture(settings = {}) {
  const [organiser, recorder] = [await createPlayer(), await createPlayer()];
  const path = await startTournament(organiser, ['Reds', 'Blues'], settings);
  const [fixture] = await listPlayableFixtures(organiser, path);
  await organiser.put(`/fixtures/${fixture.id}/recorder`, { userId: recorder.id });
  return { organiser, recorder, path, fixturePath: `/fixtures/${fixture.id}` };
}

async function confirmTakeOver(page) {
  await pressButton(page, 'Take over');
  await page.getByRole('dialog').getByRole('button', { name: 'Take over' }).click();
}

/** Launches the recorder's phone without signal, and opens the fixture from Create match. */
async function openFixtureOffline(openPhone, recorder) {
  const phone = await openPhone({ player: recorder });
  const { page } = phone;
  await page.waitForFunction(() => /getHomeFeed/.test(localStorage.getItem('persist:queryCache')));
  await page.waitForFunction(() => /listOpenFixtures/.test(localStorage.getItem('persist:queryCache')));
  await phone.setOnline(false);
  await phone.open();
  await kickOffFixture(page, 'Reds v Blues');
  return phone;
}

test('a final that is opened and recorded without signal gives the champion on reconnection', async ({ openPhone }) => {
  const { organiser, recorder, path } = await assignFixture({ format: 'knockout' });
  const { page: organiserPage } = await openPhone({ player: organiser, path });
  const phone = await openFixtureOffline(openPhone, recorder);
  await pressButton(phone.page, 'Goal, Blues');
  await pressButton(phone.page, 'Done');
  await finishMatch(phone.page);

  await phone.setOnline(true);

  await expect(getButton(organiserPage, 'Champions: Blues')).toBeVisible();
});

test('a fixture that was decided during an offline recording says so on reconnection', async ({ openPhone }) => {
  const { organiser, recorder, fixturePath } = await assignFixture();
  const phone = await openFixtureOffline(openPhone, recorder);
  await organiser.put(`${fixturePath}/ruling`, { ruling: 'home_walkover' });

  await phone.setOnline(true);

  await expect(phone.page.getByRole('alert')).toContainText('it’s already decided');
});

test('an offline recording of sides that were corrected meanwhile is refused and discarded', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const phone = await openPhone({ player: organiser });
  const { correctSemiFinal, getFinal } = await recordFinalOffline(phone, organiser);
  const { page } = phone;
  await correctSemiFinal(0, 1);

  await phone.setOnline(true);
  await expect(page.getByRole('alert')).toContainText('changed who plays in this fixture');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toContainText('Everything you recorded for the earlier teams');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('alert')).toBeHidden();
  expect(await getFinal()).toMatchObject({ status: 'scheduled', home: { name: 'Golds' }, events: [] });
});

test('a refused recording is sent once the organiser has restored its sides', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const phone = await openPhone({ player: organiser });
  const { correctSemiFinal, getFinal } = await recordFinalOffline(phone, organiser);
  const { page } = phone;
  await correctSemiFinal(0, 1);
  await phone.setOnline(true);
  await expect(page.getByRole('alert')).toContainText('changed who plays in this fixture');
  await correctSemiFinal(1, 0);

  await pressButton(page, 'Retry');
  await pressButton(page, 'Send now');

  await expect.poll(getFinal).toMatchObject({ home: { name: 'Reds' }, score: { home: 1, away: 0 } });
});

test('a fixture that is assigned while the app is open can be recorded without signal', async ({ openPhone }) => {
  const [organiser, recorder] = [await createPlayer(), await createPlayer()];
  const phone = await openPhone({ player: recorder });
  const { page } = phone;
  await page.waitForFunction(() => /listOpenFixtures/.test(localStorage.getItem('persist:queryCache')));
  const [fixture] = await listPlayableFixtures(organiser, await startTournament(organiser, ['Reds', 'Blues']));
  const { matchId } = await organiser.post(`/fixtures/${fixture.id}/match`, {});
  await organiser.put(`/fixtures/${fixture.id}/recorder`, { userId: recorder.id });
  await page.waitForFunction(id => localStorage.getItem('persist:matchCache')?.includes(id), matchId);
  await phone.setOnline(false);

  await phone.open(`/matches/${matchId}/console`);
  await pressButton(page, 'Kick off');
  await phone.setOnline(true);

  await expect.poll(async () => (await organiser.get(`/matches/${matchId}`)).status).toBe('live');
});

test('the organiser opens a fixture from the tournament and kicks off', async ({ openPhone }) => {
  const organiser = await createPlayer();
  const path = await startTournament(organiser, ['Reds', 'Blues']);
  const { page } = await openPhone({ player: organiser, path });

  await openTab(page, 'Fixtures');
  await getButton(page, 'Reds v Blues').click();
  await getButton(page, 'Open match').click();
  await getButton(page, 'Record match').click();
  await getButton(page, 'Kick off').click();

  await expect.poll(async () => (await organiser.get(path)).hasStarted).toBe(true);
});

test('the organiser takes over a fixture from its recorder', async ({ openPhone }) => {
  const { organiser, recorder, fixturePath } = await assignFixture();
  const { matchId } = await recorder.post(`${fixturePath}/match`, {});
  const { page } = await openPhone({ player: organiser, path: `/matches/${matchId}` });

  await pressButton(page, 'More options');
  await pressButton(page, 'Take over recording');
  await confirmTakeOver(page);

  await expect(getButton(page, 'Kick off')).toBeVisible();
});

test('the organiser corrects a recorder’s result from the match', async ({ openPhone }) => {
  const { organiser, recorder, path, fixturePath } = await assignFixture({ format: 'knockout' });
  const { matchId } = await recorder.post(`${fixturePath}/match`, {});
  await recorder.put(`${fixturePath}/result`, { score: { home: 1, away: 0 } });
  const { page } = await openPhone({ player: organiser, path: `/matches/${matchId}` });

  await pressButton(page, 'More options');
  await pressButton(page, 'Correct result');
  await confirmTakeOver(page);
  await pressButton(page, 'Change score');
  await pressButton(page, 'Decrease Reds goals');
  await pressButton(page, 'Increase Blues goals');
  await saveResult(page);

  const { entrants } = await organiser.get(path);
  await expect.poll(async () => (await organiser.get(path)).championEntrantId).toBe(entrants[1].id);
});

test('a watching captain can take over once the recorder’s heartbeat times out', async ({ openPhone }) => {
  const captain = await createPlayer();
  const team = await createTeam(captain, 'Wick');
  const phone = await openPhone({ player: captain });
  const { page } = phone;
  const scheduledAt = new Date(Date.now() - HEARTBEAT_TIMEOUT_MS + 8000).toISOString();
  const match = await scheduleMatch(await createPlayer(), { away: team.side, scheduledAt });
  await phone.open(match.path);
  await pressButton(page, 'More options');

  await getButton(page, 'Take over recording').click({ timeout: 20_000 });
  await confirmTakeOver(page);

  await expect(getButton(page, 'Kick off')).toBeVisible();
});
