import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { recordHeartbeat, unlockExpiredPools } from '../../src/jobs/poolHeartbeat';
import { createDeployment } from './support/deployment';
import { setUpRelease } from './support/release';

const EMAIL = 'ana@rondo.example';

const release = setUpRelease();

/** Starts a process, and pauses it inside the job that sends a sign-in code. */
async function startBlockedJob() {
  const deployment = await createDeployment(release);
  const { database, faults } = deployment;
  await sql`
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
    CREATE TRIGGER wait_for_lock BEFORE UPDATE ON sign_in_codes FOR EACH ROW EXECUTE FUNCTION wait_for_lock()
  `.execute(database);
  const lock = await faults.holdLock('SELECT pg_advisory_xact_lock(1)');
  const serverProcess = await deployment.startProcess();
  await serverProcess.createClient().post('/auth/codes', { email: EMAIL });
  await faults.waitForBlockedQuery('sign_in_codes');

  async function getLockingPoolId() {
    const { rows } = await sql`
      SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'send_sign_in_code'`.execute(database);
    return rows[0].lockedBy;
  }
  const listHeartbeats = () => database.selectFrom('jobWorkerPools').selectAll().execute();
  await expect.poll(listHeartbeats).toHaveLength(1);
  return { ...deployment, serverProcess, lock, getLockingPoolId, listHeartbeats };
}

function expireHeartbeats(database) {
  return sql`UPDATE job_worker_pools SET last_heartbeat_at = now() - interval '31 seconds'`.execute(database);
}

it('repeats the job of a killed process once its heartbeat is 30 seconds old', async () => {
  const { database, inbox, lock, serverProcess, startProcess } = await startBlockedJob();
  await serverProcess.stop('SIGKILL');
  await lock.release();

  await expireHeartbeats(database);
  await startProcess();

  await expect.poll(() => inbox.getLatestCode(EMAIL)).toMatch(/^\d{6}$/);
});

it('keeps the job of a live process locked while the pool of another expires', async () => {
  const { database, getLockingPoolId, listHeartbeats } = await startBlockedJob();
  const poolId = await getLockingPoolId();
  await recordHeartbeat(database, 'pool-dead');
  await sql`UPDATE job_worker_pools SET last_heartbeat_at = '2000-01-01' WHERE id = 'pool-dead'`.execute(database);

  await unlockExpiredPools(database);

  expect([await getLockingPoolId(), await listHeartbeats()]).toMatchObject([poolId, [{ id: poolId }]]);
});

it('renews the heartbeat while a job is running', async () => {
  const { listHeartbeats } = await startBlockedJob();
  const getHeartbeatMs = async () => (await listHeartbeats())[0].lastHeartbeatAt.getTime();

  const firstHeartbeatMs = await getHeartbeatMs();

  await expect.poll(getHeartbeatMs).toBeGreaterThan(firstHeartbeatMs);
});
