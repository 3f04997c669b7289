import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import type { Logger } from '../logger';
import { namePreparedStatements } from './preparedQuery';
import type { DB } from './tables.generated';

/** The connection pool or a transaction. Queries use camelCase names, which the plugin maps to snake_case. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
// PostgreSQL then ends the transaction, so a frozen or unreachable process cannot keep a match locked.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// The defaults assume spinning disks and long queries: they scan a whole table to join a few hundred of its rows.
const PLANNER_OPTIONS = '-c random_page_cost=1.1 -c jit=off';

export function createPool(config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>, logger: Logger): pg.Pool {
  // Counts and sequences stay far below 2^53, so bigint columns are read as numbers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without both listeners, a connection that PostgreSQL terminates would end the process.
  pool.on('connect', client => client.on('error', err => logger.warn({ err }, 'Database connection failed')));
  pool.on('error', err => logger.debug({ err }, 'Removed a failed idle connection from the pool'));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: namePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
