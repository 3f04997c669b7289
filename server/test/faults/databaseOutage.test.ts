import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/jobs';
import { SEND_SIGN_IN_CODE_JOB } from '../../src/routes/auth/signInService';
import { buildGoal, startMatch } from '../matches/support';
import { waitForEvent } from '../support/sockets';
import { createDeployment } from './support/deployment';
import { setUpRelease } from './support/release';
import { watchMatch } from './support/viewer';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'SERVICE_UNAVAILABLE' } };

const release = setUpRelease();

async function startLiveMatch() {
  const deployment = await createDeployment(release);
  const server = await deployment.startProcess();
  const recorder = await startMatch(deployment, { home: [server.createClient(deployment.logins[0])], away: [] });
  const viewer = await watchMatch(server.createClient(deployment.logins[1]), recorder.match.id);
  return { ...deployment, server, recorder, viewer };
}

async function startOutage(faults) {
  await faults.refuseConnections();
  await faults.terminateConnections();
}

it('answers 503 to a batch whose connection is terminated, and stores its retry', async () => {
  const { faults, recorder } = await startLiveMatch();
  const commands = recorder.buildCommands(buildGoal('home'));
  const lock = await faults.holdLock('LOCK TABLE match_commands');
  const response = recorder.submit(commands);
  await faults.waitForBlockedQuery('match_commands');

  await faults.terminateConnections(`wait_event_type = 'Lock'`);
  await lock.release();

  expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
  expect((await recorder.submit(commands)).body.match.score).toEqual({ home: 1, away: 0 });
});

it('answers 503 rather than 401 while a session cannot be read', async () => {
  const { faults, recorder } = await startLiveMatch();

  await startOutage(faults);

  expect(await recorder.player.get('/me')).toMatchObject(UNAVAILABLE_RESPONSE);
  await expect(recorder.player.connect()).rejects.toMatchObject({ data: UNAVAILABLE_RESPONSE.body });
});

it('sends viewers the goal that they missed while the LISTEN connection was down', async () => {
  const { faults, recorder, viewer } = await startLiveMatch();
  const resync = waitForEvent(viewer.socket, 'resync');
  // The pool's open connections keep working, and the listener cannot reconnect.
  await Promise.all(Array.from({ length: 20 }, () => recorder.refresh()));
  await faults.refuseConnections();
  await faults.terminateConnections(`query = 'LISTEN rondo_changes'`);
  const goalId = await recorder.record(buildGoal('home'));

  await faults.acceptConnections();

  await resync;
  await expect.poll(() => viewer.listEventIds()).toContain(goalId);
});

it('records and broadcasts again after every connection was terminated', async () => {
  const { faults, recorder, viewer } = await startLiveMatch();
  const commands = recorder.buildCommands(buildGoal('home'));
  await startOutage(faults);
  await recorder.submit(commands);

  await faults.acceptConnections();

  await expect.poll(() => recorder.submit(commands)).toMatchObject({ status: 200 });
  await expect.poll(() => viewer.listEventIds()).toContain(commands[0].id);
});

it('sends email again after an outage that interrupted a job', async () => {
  const { database, faults, inbox, server } = await startLiveMatch();
  const lock = await faults.holdLock('LOCK TABLE sign_in_codes');
  await enqueueJob(database, SEND_SIGN_IN_CODE_JOB, { codeId: randomUUID() });
  await faults.waitForBlockedQuery('sign_in_codes');
  await faults.refuseConnections();
  // The job's connection is terminated last, so that no connection is left on which to store its failure.
  await faults.terminateConnections(`wait_event_type IS DISTINCT FROM 'Lock' AND query NOT LIKE 'LOCK TABLE%'`);
  await faults.terminateConnections(`wait_event_type = 'Lock'`);
  await lock.release();
  await expect.poll(server.getOutput).toContain('Job runner exited');

  await faults.acceptConnections();
  await server.createClient().post('/auth/codes', { email: 'rafa@rondo.example' });

  await expect.poll(() => inbox.getLatestCode('rafa@rondo.example')).toMatch(/^\d{6}$/);
});

it('exits with code 0 on SIGTERM during an outage', async () => {
  const { faults, server } = await startLiveMatch();
  await startOutage(faults);

  expect(await server.stop('SIGTERM')).toBe(0);
});
