import { LIVE_LISTING_TIMEOUT_MS } from '@rondo/football-rules/match';
import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import { idSchema } from '../../http/schemas';
import { listCircleSubjectIds, listMatchesInProgress, listSubjectMatches, type ListPosition } from './listRepository';
import { MATCH_PHASES, type HomeFeed, type MatchListQuery, type MatchSummary } from './schemas';
import { findMatchSummaries } from './summaries';

const HOME_LIVE_LIMIT = 10;
const HOME_SECTION_LIMIT = 5;
// A match that has not kicked off on time stays on Home for this long.
const OVERDUE_LISTING_MS = DAY_MS;

const cursorSchema = z.object({
  startsAt: z.coerce.date().min(0).max(Date.UTC(3000, 0)),
  matchId: idSchema,
});

function pickSummaries(positions: ListPosition[], summaries: Map<string, MatchSummary>): MatchSummary[] {
  return positions.flatMap(({ matchId }) => summaries.get(matchId) ?? []);
}

async function listPositions(
  { database, clock }: AppContext,
  userId: string,
  query: MatchListQuery,
): Promise<ListPosition[]> {
  const minHeartbeatAt = addMilliseconds(clock.now(), -LIVE_LISTING_TIMEOUT_MS);
  const range = {
    from: query.from === undefined ? undefined : new Date(query.from),
    to: query.to === undefined ? undefined : new Date(query.to),
    order: query.order,
    after: decodeCursor(query.cursor, cursorSchema),
    limit: query.limit + 1,
  };
  const phases = query.phase ? [query.phase] : MATCH_PHASES;

  if (query.teamId) {
    return listSubjectMatches(database, { ...range, phases, subjectIds: [query.teamId] });
  }
  if (query.scope === 'allLive') {
    return listMatchesInProgress(database, { ...range, minHeartbeatAt });
  }
  const subjectIds = query.scope === 'circle' ? await listCircleSubjectIds(database, userId) : [userId];
  return listSubjectMatches(database, { ...range, phases, subjectIds });
}

export async function listMatches(
  context: AppContext,
  userId: string,
  query: MatchListQuery,
): Promise<Page<MatchSummary>> {
  const page = buildPage(await listPositions(context, userId, query), query.limit, position => position);
  const matchIds = page.items.map(position => position.matchId);
  const summaries = await findMatchSummaries(context.database, matchIds, userId);
  return { ...page, items: pickSummaries(page.items, summaries) };
}

export async function getHomeFeed({ database, clock }: AppContext, userId: string): Promise<HomeFeed> {
  const now = clock.now();
  const subjectIds = await listCircleSubjectIds(database, userId);
  const [live, upcoming, results] = await Promise.all([
    listSubjectMatches(database, {
      subjectIds,
      phases: ['live'],
      minHeartbeatAt: addMilliseconds(now, -LIVE_LISTING_TIMEOUT_MS),
      order: 'desc',
      limit: HOME_LIVE_LIMIT,
    }),
    listSubjectMatches(database, {
      subjectIds,
      phases: ['upcoming'],
      from: addMilliseconds(now, -OVERDUE_LISTING_MS),
      order: 'asc',
      limit: HOME_SECTION_LIMIT,
    }),
    listSubjectMatches(database, { subjectIds, phases: ['ended'], order: 'desc', limit: HOME_SECTION_LIMIT }),
  ]);

  const matchIds = [...live, ...upcoming, ...results].map(position => position.matchId);
  const summaries = await findMatchSummaries(database, matchIds, userId);
  return {
    live: pickSummaries(live, summaries),
    upcoming: pickSummaries(upcoming, summaries),
    results: pickSummaries(results, summaries),
  };
}
