import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../database/pagination';
import { idSchema, timestampSchema } from '../../http/schemas';
import { ratingBreakdownSchema } from '../matches/results/schemas';
import { findMatchSummaries } from '../matches/summaries';
import { getRankedPlayer } from '../rankings/service';
import { listMatchResults } from './repository';
import type { PlayerMatch } from './schemas';

const cursorSchema = z.tuple([timestampSchema, idSchema]);

export async function listPlayerMatches(
  database: Database,
  userId: string,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PlayerMatch>> {
  await getRankedPlayer(database, userId);
  const results = await listMatchResults(database, userId, decodeCursor(cursor, cursorSchema), limit + 1);
  const page = buildPage(results, limit, result => [result.playedAt, result.matchId]);
  const matchIds = page.items.map(result => result.matchId);
  const summaries = await findMatchSummaries(database, matchIds, viewerId);

  const items = page.items.flatMap(({ matchId, outcome, goals, assists, cleanSheet, ...result }) => {
    const match = summaries.get(matchId);
    const breakdown = ratingBreakdownSchema.nullable().parse(result.breakdown);
    return match ? [{ match, outcome, goals, assists, cleanSheet, breakdown }] : [];
  });
  return { items, nextCursor: page.nextCursor };
}
