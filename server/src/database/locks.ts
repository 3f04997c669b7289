import { sql } from 'kysely';
import type { Database } from './database';

/** Serialises the transactions that pass the same `key`, across processes, until each ends. */
export async function acquireTransactionLock(transaction: Database, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
