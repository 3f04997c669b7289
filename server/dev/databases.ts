import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { createLogger } from '../src/logger';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/rondo_dev';

export class DatabaseUnreachableError extends Error {}

export interface TemporaryDatabase {
  url: string;
  /** With `force: false`, it waits for connections that are closing, in place of terminating them. */
  drop(options?: { force: boolean }): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.toString();
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs a statement on the maintenance database of the server that `databaseUrl` addresses. */
async function runAdminQuery(databaseUrl: string, text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (cause) {
    const reason = cause instanceof pg.DatabaseError ? cause.message : 'no answer';
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL.`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
}

/** Creates a migrated database with a unique name beside the dev database, as a copy of `templateUrl` if given. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(DEV_DATABASE_URL, `rondo_temporary_${randomBytes(6).toString('hex')}`);
  const name = quoteDatabaseName(url);
  if (templateUrl) {
    await runAdminQuery(url, `CREATE DATABASE ${name} TEMPLATE ${quoteDatabaseName(templateUrl)}`);
  } else {
    await runAdminQuery(url, `CREATE DATABASE ${name}`);
    await migrateDatabase(url, createLogger('warn'));
  }
  return {
    url,
    async drop({ force } = { force: true }) {
      await runAdminQuery(url, `DROP DATABASE ${name} ${force ? 'WITH (FORCE)' : ''}`);
    },
  };
}
