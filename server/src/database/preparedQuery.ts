import {
  sql,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import type { DB } from './tables.generated';

/** Returns the placeholder for the value that each execution passes under `key`. */
export type Bind<Values> = <Key extends keyof Values>(key: Key) => RawBuilder<Values[Key]>;

class Placeholder<Values> {
  constructor(readonly key: keyof Values) {}
}

const statementNamesBySql = new Map<string, string>();

/**
 * Defines a hot query that is compiled once per process and planned once per connection. It must name its columns:
 * PostgreSQL refuses a prepared `SELECT *` after a migration has added one.
 */
export function prepareQuery<Values, Row>(
  compile: (database: Kysely<DB>, bind: Bind<Values>) => CompiledQuery<Row>,
): (database: Kysely<DB>, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    if (!query) {
      query = compile(database, key => sql`${new Placeholder<Values>(key)}`);
      statementNamesBySql.set(query.sql, statementNamesBySql.get(query.sql) ?? `rondo_${statementNamesBySql.size}`);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[(parameter as Placeholder<Values>).key] : parameter,
    );
    return (await database.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ name: statementNamesBySql.get(text), text, values });
  // The cast drops the overload for cursors, which nothing here uses.
  return { query, release: (isBroken?: boolean) => client.release(isBroken) } as unknown as PostgresPoolClient;
}

/** Kysely sends only text and values, and `pg` prepares a statement only when it also has a name. */
export function namePreparedStatements(pool: pg.Pool): PostgresPool {
  // Kysely keeps its state for a connection by the client's identity.
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrapClient(client);
      wrappers.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
