import { expect, it } from 'vitest';
import { buildGoal, startMatch } from '../matches/support';
import { waitForEvent } from '../support/sockets';
import { createDeployment } from './support/deployment';
import { setUpRelease } from './support/release';

const release = setUpRelease();

it('closes sockets on SIGTERM with a reason that makes clients reconnect', async () => {
  const { logins, startProcess } = await createDeployment(release);
  const server = await startProcess();
  const disconnection = waitForEvent(await server.createClient(logins[0]).connect(), 'disconnect');

  const exitCode = await server.stop('SIGTERM');

  expect([exitCode, await disconnection]).toEqual([0, 'transport close']);
});

it('finishes a request in flight on SIGTERM, and then exits', async () => {
  const deployment = await createDeployment(release);
  const server = await deployment.startProcess();
  const player = server.createClient(deployment.logins[0]);
  const recorder = await startMatch(deployment, { home: [player], away: [] });
  const disconnection = waitForEvent(await player.connect(), 'disconnect');
  const lock = await deployment.faults.holdLock('LOCK TABLE match_commands');
  const response = recorder.send(buildGoal('home'));
  await deployment.faults.waitForBlockedQuery('match_commands');

  const exitCode = server.stop('SIGTERM');
  await disconnection;
  await lock.release();

  expect(await response).toMatchObject({ status: 200, body: { match: { score: { home: 1, away: 0 } } } });
  expect(await exitCode).toBe(0);
});
