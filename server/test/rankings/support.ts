import { MINUTE_MS } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { afterEach, beforeEach } from 'vitest';
import { createPlayers, playMatch } from '../matches/support';
import { startTestServer, type TestPlayer, type TestServer } from '../support/testServer';

/** Ranks depend on every user in the database, so each test gets a server of its own. */
export function setUpIsolatedServer(): TestServer {
  const server = {} as TestServer;
  beforeEach(async () => void Object.assign(server, await startTestServer()));
  afterEach(() => server.stop());
  return server;
}

/** Inserts Londoners named "Filler 1" and so on, who attain `rating` in that order. */
export async function insertFillers(server: TestServer, count: number, rating: number) {
  await sql`
    INSERT INTO users (display_name, search_name, country, city_name, city_key, position, rating)
    SELECT 'Filler ' || number, 'filler', 'GB', 'London', 'GB:2643743', 'MID', ${rating}
    FROM generate_series(1, ${count}) AS number`.execute(server.database);
}

export async function setRating(server: TestServer, player: { id: string }, rating: number) {
  await server.database.updateTable('users').set({ rating }).where('id', '=', player.id).execute();
}

/** Returns two sides of two registered players, which is the least that makes a match rated. */
export async function createSides(server: TestServer) {
  const [player, teammate, ...away] = await createPlayers(server, 4);
  return { player, teammate, sides: { home: [player, teammate], away } };
}

/** Plays one match for each score, a minute apart, and returns their recorders. */
export async function playMatches(server: TestServer, sides, scores: number[][]) {
  const recorders = [];
  for (const score of scores) {
    server.clock.advance(MINUTE_MS);
    recorders.push(await playMatch(server, { ...sides, score }));
  }
  return recorders;
}

export function reopenMatch(recorder) {
  const finalWhistle = recorder.match.events.findLast(event => !event.undone);
  return recorder.record({ kind: 'undoEvent', targetEventId: finalWhistle.id });
}

export async function getProfile(player: TestPlayer) {
  return (await player.get(`/players/${player.id}`)).body;
}
