import { RANKING_SCOPES } from '@rondo/football-rules/ranking';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { countMismatchedBuckets } from '../../dev/rankings/countMismatches';
import { compactRankingCounts } from '../../src/routes/rankings/compaction';
import { buildResult, playMatch } from '../matches/support';
import { connectPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { getProfile, reopenMatch } from './support';

const server = setUpTestServer();

const PLAYER_COUNT = 9;
const LOCATIONS = [
  { country: 'GB', city: 'London' },
  { country: 'GB', city: 'Leeds' },
  { country: 'DE', city: 'Munich' },
];

const playerIndexes = [...Array(PLAYER_COUNT).keys()];
const playerIndex = fc.constantFrom(...playerIndexes);
const score = fc.tuple(fc.nat(2), fc.nat(2));
const buildOperation = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const operationArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: buildOperation('finish', {
      score,
      listed: fc.shuffledSubarray(playerIndexes, { minLength: 4, maxLength: 6 }),
    }),
  },
  { weight: 2, arbitrary: buildOperation('reverse', { matchIndex: fc.nat() }) },
  buildOperation('correct', { matchIndex: fc.nat(), score }),
  { weight: 2, arbitrary: buildOperation('move', { playerIndex, location: fc.constantFrom(...LOCATIONS) }) },
  { weight: 2, arbitrary: buildOperation('connect', { playerIndex }) },
  buildOperation('delete', { playerIndex }),
  buildOperation('suspend', { playerIndex }),
  buildOperation('compact'),
);

/** Skips part of the attainment sequence first, so that tied players share some slices and buckets and not others. */
async function createPlayer(index: number) {
  const gap = [100, 700, 20_000][index % 3];
  await sql`SELECT setval('rating_attainment_sequence', nextval('rating_attainment_sequence') + ${gap})`.execute(
    server.database,
  );
  return server.createPlayer(LOCATIONS[index % LOCATIONS.length]);
}

async function createLeaguePlayers() {
  const players = [];
  for (const index of playerIndexes) {
    players.push(await createPlayer(index));
  }
  return players;
}

async function applyOperation({ players, recorders, recorder }, operation) {
  const player = players[operation.playerIndex];
  const matchIndex = operation.matchIndex % Math.max(1, recorders.length);
  switch (operation.kind) {
    case 'finish': {
      const listed = operation.listed.map(index => players[index]);
      const sides = { home: listed.slice(0, 2), away: listed.slice(2) };
      return recorders.push(await playMatch(server, { ...sides, recorder, score: operation.score }));
    }
    case 'reverse':
      return Promise.all(recorders.splice(matchIndex, 1).map(reopenMatch));
    case 'correct':
      return recorders[matchIndex]?.send(buildResult(...operation.score));
    case 'move':
      return player.patch('/me', { location: operation.location });
    case 'connect':
      return connectPlayers(player, players[(operation.playerIndex + 1) % PLAYER_COUNT]);
    case 'delete':
    case 'suspend': {
      const column = operation.kind === 'delete' ? 'deletedAt' : 'suspendedAt';
      await server.database.updateTable('users').set(column, new Date()).where('id', '=', player.id).execute();
      return (players[operation.playerIndex] = await createPlayer(operation.playerIndex));
    }
    default:
      return compactRankingCounts(server.database);
  }
}

async function sortScopes(viewerId: string) {
  const users = await server.database.selectFrom('users').selectAll().execute();
  const connections = await server.database
    .selectFrom('connections')
    .selectAll()
    .where('status', '=', 'accepted')
    .execute();
  const friendIds = connections
    .map(row => [row.fromUserId, row.toUserId])
    .filter(ids => ids.includes(viewerId))
    .flat();
  const viewer = users.find(user => user.id === viewerId);
  const sorted = users
    .filter(user => !user.deletedAt && !user.suspendedAt)
    .sort((first, second) => second.rating - first.rating || first.ratingSequence - second.ratingSequence);
  return {
    global: sorted,
    country: sorted.filter(user => user.country === viewer.country),
    city: sorted.filter(user => user.cityKey === viewer.cityKey),
    friends: sorted.filter(user => user === viewer || friendIds.includes(user.id)),
  };
}

async function listAllEntries(player, scope: string, cursor?: string) {
  const { body } = await player.get(`/rankings/${scope}?limit=25${cursor ? `&cursor=${cursor}` : ''}`);
  const entries = body.items.map(({ rank, userId }) => ({ rank, userId }));
  return body.nextCursor ? [...entries, ...(await listAllEntries(player, scope, body.nextCursor))] : entries;
}

async function expectSortedRanks(player) {
  const expectedScopes = await sortScopes(player.id);
  const { ranks } = await getProfile(player);
  for (const scope of RANKING_SCOPES) {
    const expectedEntries = expectedScopes[scope].map((user, index) => ({ rank: index + 1, userId: user.id }));
    expect(await listAllEntries(player, scope)).toEqual(expectedEntries);
    expect(expectedEntries).toContainEqual({ rank: ranks[scope], userId: player.id });
  }
}

it('ranks all four scopes as a plain sort does after random finishes, reversals, moves and deletions', async () => {
  const recorder = await server.createPlayer();
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 12, maxLength: 24 }),
    async operations => {
      const league = { players: await createLeaguePlayers(), recorders: [], recorder };

      for (const operation of operations) {
        await applyOperation(league, operation);
      }

      await Promise.all(league.players.map(expectSortedRanks));
      expect(await countMismatchedBuckets(server.database)).toBe(0);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
}, 180_000);
