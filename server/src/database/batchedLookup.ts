import { setImmediate } from 'node:timers/promises';
import type { Database } from './database';

interface Batch<Value> {
  keys: string[];
  valuesByKey: Promise<Map<string, Value>>;
}

/**
 * Returns a function that finds one value, and shares a call of `findValues` with the other lookups of the same event
 * loop iteration. Nothing is cached: each lookup is answered by a query that starts after it.
 */
export function createBatchedLookup<Value>(
  findValues: (database: Database, keys: string[]) => Promise<Map<string, Value>>,
): (database: Database, key: string) => Promise<Value | undefined> {
  const openBatches = new WeakMap<Database, Batch<Value>>();

  function openBatch(database: Database): Batch<Value> {
    const keys: string[] = [];
    const valuesByKey = setImmediate().then(() => {
      openBatches.delete(database);
      return findValues(database, keys);
    });
    const batch = { keys, valuesByKey };
    openBatches.set(database, batch);
    return batch;
  }

  return async (database, key) => {
    const batch = openBatches.get(database) ?? openBatch(database);
    batch.keys.push(key);
    return (await batch.valuesByKey).get(key);
  };
}
