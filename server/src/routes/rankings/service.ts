import type { RankingScope } from '@rondo/football-rules/ranking';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { NotFoundError } from '../../http/errors';
import { getCountryName } from '../cities/service';
import { readSnapshot, type RankingPosition } from './ranks';
import { findRankedPlayer, getPageRanks, listRankedPlayers, type RankedPlayer, type RankingSlice } from './repository';
import type { RankingEntry, RankingPage, RankingQuery } from './schemas';

const ROW_COUNT_ABOVE_VIEWER = 3;

const cursorSchema = z.object({
  direction: z.enum(['above', 'below']),
  position: z.object({ rating: z.int32(), ratingSequence: z.int() }),
});

function createCursor(direction: RankingSlice['direction'], { rating, ratingSequence }: RankingPosition): string {
  return encodeCursor({ direction, position: { rating, ratingSequence } });
}

function toRankingEntry(player: RankedPlayer, rank: number): RankingEntry {
  const { id, displayName, photoUrl, position, team, rating, ratingTrend } = player;
  return {
    rank,
    userId: id,
    displayName,
    photoUrl,
    position,
    teamName: team?.name ?? null,
    rating,
    trend: ratingTrend,
  };
}

function getScopeName(scope: RankingScope, viewer: RankedPlayer): string | null {
  return { global: null, country: getCountryName(viewer.country), city: viewer.cityName, friends: null }[scope];
}

export async function getRankedPlayer(database: Database, userId: string): Promise<RankedPlayer> {
  const player = await findRankedPlayer(database, userId);
  if (!player) {
    throw new NotFoundError('NOT_FOUND', `Player ${userId} does not exist`);
  }
  return player;
}

export function getRankingPage(
  database: Database,
  viewerId: string,
  scope: RankingScope,
  { cursor, start, limit }: RankingQuery,
): Promise<RankingPage> {
  const cursorSlice = decodeCursor(cursor, cursorSchema);
  return readSnapshot(database, async snapshot => {
    const viewer = await getRankedPlayer(snapshot, viewerId);
    const listPlayers = (slice: RankingSlice): Promise<RankedPlayer[]> =>
      listRankedPlayers(snapshot, scope, viewer, slice);

    const aboveCount = Math.min(ROW_COUNT_ABOVE_VIEWER, limit - 1);
    const playersAbove = await listPlayers({ direction: 'above', position: viewer, limit: aboveCount + 1 });
    const startPosition = start === 'me' ? playersAbove.at(-aboveCount - 1) : undefined;
    let players = await listPlayers({ direction: 'below', position: startPosition, ...cursorSlice, limit });
    // The app refetches a list from its first cursor, above which nobody may be left.
    if (players.length === 0 && cursorSlice?.direction === 'above') {
      players = await listPlayers({ direction: 'below', limit });
    }

    const [firstPlayer, lastPlayer, playerAbove] = [players[0], players.at(-1), playersAbove.at(-1)];
    const { ownRank, firstRank, playerCount } = await getPageRanks(snapshot, scope, viewer, firstPlayer ?? viewer);
    return {
      items: players.map((player, index) => toRankingEntry(player, firstRank + index)),
      previousCursor: firstPlayer && firstRank > 1 ? createCursor('above', firstPlayer) : null,
      nextCursor: lastPlayer && firstRank + players.length <= playerCount ? createCursor('below', lastPlayer) : null,
      scopeName: getScopeName(scope, viewer),
      playerCount,
      ownEntry: toRankingEntry(viewer, ownRank),
      pointsBehind: playerAbove ? playerAbove.rating - viewer.rating : null,
    };
  });
}
