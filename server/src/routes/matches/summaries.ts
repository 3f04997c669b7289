import type { MatchFormat, Side } from '@rondo/football-rules/lineup';
import { suggestShortName } from '@rondo/football-rules/team';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { toShootout, type MatchRow } from './matchRecord';
import type { MatchSummary } from './schemas';

const SUMMARY_COLUMNS = [
  'id',
  'matchVersion',
  'format',
  'halfMinutes',
  'status',
  'scheduledAt',
  'startsAt',
  'homeName',
  'homeColours',
  'awayName',
  'awayColours',
  'homeScore',
  'awayScore',
  'homeShootout',
  'awayShootout',
  'clockState',
  'rated',
  'lastHeartbeatAt',
] as const;

/** The values of a summary that come from other tables. */
export interface JoinedValues extends Pick<MatchSummary, 'fixture' | 'ratingChange' | 'stream'> {
  home: MatchSummary[Side] | null;
  away: MatchSummary[Side] | null;
  viewerCount: number | null;
}

type SummaryRow = Pick<MatchRow, (typeof SUMMARY_COLUMNS)[number]>;

function selectTeam(side: Side): RawBuilder<unknown> {
  return sql`(
    SELECT json_build_object(
      'teamId', id, 'name', name, 'shortName', short_name, 'colours', colours, 'badgeUrl', badge_url
    ) FROM teams WHERE id = ${sql.ref(`matches.${side}_team_id`)}
  )`;
}

const selectFixture = sql`(
  SELECT json_build_object(
    'id', fixtures.id, 'tournamentId', tournaments.id, 'tournamentName', tournaments.name, 'stage', stage,
    'group', group_name, 'pitch', pitch, 'homeEntrantId', home_entrant_id, 'awayEntrantId', away_entrant_id,
    'ruling', ruling
  )
  FROM fixtures JOIN tournaments ON tournaments.id = fixtures.tournament_id
  WHERE fixtures.id = matches.tournament_fixture_id
)`;

/** An expression over a row of `matches`. `ratingChange` is that of the user `userId`. */
export function selectJoinedValues(userId: string | null): RawBuilder<JoinedValues> {
  return sql`json_build_object(
    'home', ${selectTeam('home')},
    'away', ${selectTeam('away')},
    'viewerCount', (SELECT viewer_count FROM match_viewer_counts WHERE match_id = matches.id),
    'stream', (
      SELECT json_build_object('id', id, 'broadcasterId', broadcaster_id, 'status', status, 'watchUrl', watch_url)
      FROM stream_sessions WHERE match_id = matches.id ORDER BY created_at DESC LIMIT 1
    ),
    'ratingChange', (SELECT rating_change FROM match_results WHERE match_id = matches.id AND user_id = ${userId}),
    'fixture', ${selectFixture}
  )`;
}

function toNameOnlySide(row: SummaryRow, side: Side): MatchSummary[Side] {
  const name = row[`${side}Name`];
  return { teamId: null, name, shortName: suggestShortName(name), colours: row[`${side}Colours`], badgeUrl: null };
}

export function toMatchSummary(row: SummaryRow, joined: JoinedValues): MatchSummary {
  return {
    ...joined,
    id: row.id,
    matchVersion: row.matchVersion,
    format: row.format as MatchFormat,
    halfMinutes: row.halfMinutes,
    status: row.status,
    scheduledAt: row.scheduledAt.toISOString(),
    startsAt: row.startsAt.toISOString(),
    home: joined.home ?? toNameOnlySide(row, 'home'),
    away: joined.away ?? toNameOnlySide(row, 'away'),
    score: { home: row.homeScore, away: row.awayScore },
    shootout: toShootout(row),
    clockState: row.clockState,
    rated: row.rated,
    viewerCount: joined.viewerCount ?? 0,
    lastHeartbeatAt: row.lastHeartbeatAt?.getTime() ?? null,
  };
}

/** Maps each existing id to its summary, in one query. `ratingChange` and `isRecorder` concern `userId`. */
export async function findMatchSummaries(
  database: Database,
  matchIds: readonly string[],
  userId: string | null,
): Promise<Map<string, MatchSummary>> {
  const rows = await database
    .selectFrom('matches')
    .select([...SUMMARY_COLUMNS, 'recorderId'])
    .select(selectJoinedValues(userId).as('joined'))
    .where(eb => eb('id', '=', eb.fn.any(eb.val([...matchIds]))))
    .execute();
  return new Map(
    rows.map(row => [row.id, { ...toMatchSummary(row, row.joined), isRecorder: row.recorderId === userId }]),
  );
}
