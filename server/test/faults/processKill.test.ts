import { expect, it } from 'vitest';
import { buildGoal, startMatch } from '../matches/support';
import { createDeployment } from './support/deployment';
import { setUpRelease } from './support/release';

const release = setUpRelease();

/** A live 5v5 of four players, recorded through `primaryProcess`. `failOver` moves the recorder to a second process. */
async function startRecording() {
  const deployment = await createDeployment(release);
  const [primaryProcess, standbyProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  const players = deployment.logins.map(primaryProcess.createClient);
  const recorder = await startMatch(deployment, { home: players.slice(0, 2), away: players.slice(2) });
  return {
    ...deployment,
    primaryProcess,
    recorder,
    failOver: () => Object.assign(recorder.player, standbyProcess.createClient(deployment.logins[0])),
    async listGoalIds() {
      const { events } = await recorder.refresh();
      return events.filter(event => event.type === 'goal').map(event => event.id);
    },
    async listRatings() {
      const responses = await Promise.all(
        deployment.logins.map(login => standbyProcess.createClient(login).get('/me')),
      );
      return responses.map(response => response.body.rating);
    },
  };
}

/** Kills the process while its handling of `commands` waits at a statement on `table`. */
async function killAtTable({ faults, primaryProcess, recorder }, commands, table: string) {
  const lock = await faults.holdLock(`LOCK TABLE ${table}`);
  const failure = expect(recorder.submit(commands)).rejects.toThrow('fetch failed');
  await faults.waitForBlockedQuery(table);
  await primaryProcess.stop('SIGKILL');
  await failure;
  await lock.release();
}

// A batch writes match_commands within its transaction. A finish reads score_pins after it has updated the ratings.
// Only the response reads match_viewer_counts, after the commit.
const BATCH_KILL_POINTS = [
  ['before the commit', { table: 'match_commands' }],
  ['between the commit and the response', { table: 'match_viewer_counts' }],
];
const FINISH_KILL_POINTS = [
  ['between the rating update and the commit', { table: 'score_pins', ratings: [1000, 1000, 1000, 1000] }],
  ['between the commit and the response', { table: 'match_viewer_counts', ratings: [1012, 1012, 988, 988] }],
];

it.each(BATCH_KILL_POINTS)(
  'stores each command once when a batch is resent after SIGKILL %s',
  async (_description, point) => {
    const recording = await startRecording();
    const { recorder } = recording;
    const acknowledgedId = await recorder.record(buildGoal('home'));
    const commands = recorder.buildCommands(buildGoal('away'), buildGoal('home'), buildGoal('away'));

    await killAtTable(recording, commands, point.table);
    recording.failOver();
    await recorder.submit(commands);

    expect(await recording.listGoalIds()).toEqual([acknowledgedId, ...commands.map(command => command.id)]);
  },
);

it('keeps a batch that was acknowledged just before SIGKILL', async () => {
  const { recorder, primaryProcess, failOver, listGoalIds } = await startRecording();
  const commands = recorder.buildCommands(...Array.from({ length: 50 }, () => buildGoal('home')));

  await recorder.submit(commands);
  await primaryProcess.stop('SIGKILL');
  failOver();

  expect(await listGoalIds()).toEqual(commands.map(command => command.id));
});

it.each(FINISH_KILL_POINTS)(
  'applies ratings once when a finish is resent after SIGKILL %s',
  async (_description, point) => {
    const recording = await startRecording();
    const { recorder } = recording;
    await recorder.record(buildGoal('home'));
    const commands = recorder.buildCommands({ kind: 'finish' });

    await killAtTable(recording, commands, point.table);
    const ratingsAfterKill = await recording.listRatings();
    recording.failOver();
    await recorder.submit(commands);

    expect([ratingsAfterKill, await recording.listRatings()]).toEqual([point.ratings, [1012, 1012, 988, 988]]);
  },
);
