import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

async function connectClient(url: URL) {
  const client = new pg.Client(url.href);
  // A test that terminates the database's connections also terminates the lock holders.
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Injects faults into the temporary database at `databaseUrl`, and into no other, until the end of the test. */
export async function createDatabaseFaults(databaseUrl: string) {
  const name = new URL(databaseUrl).pathname.slice(1);
  expect(name).toMatch(/^rondo_temporary_/);
  const maintenanceClient = await connectClient(new URL('/postgres', databaseUrl));

  async function queryBackends(expression: string, condition = 'true') {
    const text = `SELECT ${expression} FROM pg_stat_activity
      WHERE datname = $1 AND backend_type = 'client backend' AND ${condition}`;
    return (await maintenanceClient.query(text, [name])).rows;
  }

  async function setConnectionsAllowed(isAllowed: boolean) {
    await maintenanceClient.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
  }

  /** `condition` filters pg_stat_activity. Resolves when the backends have exited. */
  async function terminateConnections(condition?: string) {
    const backends = await queryBackends('pg_terminate_backend(pid, 20000)', condition);
    expect(backends.length).toBeGreaterThan(0);
  }

  return {
    terminateConnections,
    refuseConnections: () => setConnectionsAllowed(false),
    acceptConnections: () => setConnectionsAllowed(true),
    /** Runs `statement` in a transaction that stays open, which pauses any transaction that needs its locks. */
    async holdLock(statement: string, values?: unknown[]) {
      const client = await connectClient(new URL(databaseUrl));
      await client.query('BEGIN');
      await client.query(statement, values);
      return { release: () => client.query('ROLLBACK') };
    },
    /** Waits until a statement that contains `queryText` is waiting for a lock. */
    async waitForBlockedQuery(queryText: string) {
      await expect
        .poll(() => queryBackends('query', `wait_event_type = 'Lock'`))
        .toContainEqual({ query: expect.stringContaining(queryText) });
    },
  };
}
