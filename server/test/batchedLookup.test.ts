import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createBatchedLookup } from '../src/database/batchedLookup';

const database = {};

function setUpLookup() {
  const findValues = vi.fn(async (_database, _keys) => new Map(Object.entries({ a: 1, b: 2 })));
  return { findValues, findValue: createBatchedLookup(findValues) };
}

it('answers simultaneous lookups with one query', async () => {
  const { findValue, findValues } = setUpLookup();

  const values = await Promise.all(['b', 'unknown', 'a'].map(key => findValue(database, key)));

  expect([values, findValues.mock.calls]).toEqual([[2, undefined, 1], [[database, ['b', 'unknown', 'a']]]]);
});

it('does not answer a lookup from a query that is already running', async () => {
  const { findValue, findValues } = setUpLookup();
  findValues.mockReturnValueOnce(new Promise(() => undefined));
  void findValue(database, 'a');
  await setImmediate();

  expect(await findValue(database, 'a')).toBe(1);
});

it('rejects every lookup of a failed query', async () => {
  const { findValue, findValues } = setUpLookup();
  findValues.mockRejectedValueOnce(new Error('Connection terminated'));

  const results = await Promise.allSettled(['a', 'b'].map(key => findValue(database, key)));

  expect(results.map(result => result.status)).toEqual(['rejected', 'rejected']);
});

it('keeps the lookups of two databases apart', async () => {
  const { findValue, findValues } = setUpLookup();

  await Promise.all([findValue(database, 'a'), findValue({}, 'b')]);

  expect(findValues.mock.calls.map(([, keys]) => keys)).toEqual([['a'], ['b']]);
});
