import type { MatchCommand, MatchState } from '@rondo/football-rules/match';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type Bind } from '../../database/preparedQuery';
import { buildPublishExpression, serializeMessage } from '../../realtime/topics';
import { toMatchRecord, type MatchRecord } from './matchRecord';
import type { MatchUpdate } from './realtime/schemas';
import { MATCH_CHANGED_TOPIC } from './repository';

const PLAY_COLUMNS = [
  'id',
  'matchVersion',
  'detailsVersion',
  'format',
  'halfMinutes',
  'requiresWinner',
  'status',
  'clockState',
  'lineups',
  'events',
  'homeShootout',
  'awayShootout',
  'recorderId',
  'recorderDeviceId',
  'recorderEpoch',
  'lastClientSeq',
  'previousRecorderId',
  'previousDeviceId',
] as const;

type PlayColumn = (typeof PLAY_COLUMNS)[number];

/** The part of a stored match that a recorder's commands depend on. */
export type PlayRecord = Pick<MatchRecord, PlayColumn | keyof MatchState>;

export type RecorderColumns = Pick<
  MatchRecord,
  'recorderDeviceId' | 'lastClientSeq' | 'lastHeartbeatAt' | 'previousRecorderId' | 'previousDeviceId'
>;

export type PlayedMatch = PlayRecord & RecorderColumns & Pick<MatchRecord, 'homeScore' | 'awayScore'>;

type PlayValues = Omit<PlayedMatch, 'clockState' | 'events'> &
  Record<'clockState' | 'events' | 'commands' | 'message', string> & { firstEventIndex: number };

// Play in a fixture changes its tournament, and play in a pinned match enqueues a push.
const HAS_NO_DEPENDENTS = sql<SqlBool>`
  tournament_fixture_id IS NULL AND NOT EXISTS (SELECT FROM score_pins WHERE match_id = matches.id)`;

const selectPlayRow = prepareQuery((database, bind: Bind<{ id: string }>) =>
  database.selectFrom('matches').select(PLAY_COLUMNS).where('id', '=', bind('id')).where(HAS_NO_DEPENDENTS).compile(),
);

const updatePlayRow = prepareQuery((database, bind: Bind<PlayValues>) =>
  sql`
    WITH updated AS (
      UPDATE matches SET
        match_version = match_version + 1,
        clock_state = ${bind('clockState')},
        events = array_to_json(
          (ARRAY(SELECT json_array_elements(events)))[:${bind('firstEventIndex')}]
            || ARRAY(SELECT json_array_elements(${bind('events')}))
        ),
        home_score = ${bind('homeScore')},
        away_score = ${bind('awayScore')},
        home_shootout = ${bind('homeShootout')},
        away_shootout = ${bind('awayShootout')},
        recorder_device_id = ${bind('recorderDeviceId')},
        last_client_seq = ${bind('lastClientSeq')},
        last_heartbeat_at = ${bind('lastHeartbeatAt')},
        previous_recorder_id = ${bind('previousRecorderId')},
        previous_device_id = ${bind('previousDeviceId')}
      WHERE id = ${bind('id')} AND match_version + 1 = ${bind('matchVersion')} AND ${HAS_NO_DEPENDENTS}
      RETURNING id, recorder_id, match_version, last_heartbeat_at
    ), logged AS (
      INSERT INTO match_commands (match_id, id, user_id, match_version, command, is_correction, received_at)
      SELECT id, (command ->> 'id')::uuid, recorder_id, match_version, command, false, last_heartbeat_at
      FROM updated, json_array_elements(${bind('commands')}) AS command
    )
    SELECT ${buildPublishExpression(bind('message'))} FROM updated`.compile(database),
);

/** Reads the match without a lock. Returns undefined when it does not exist, or when other data follows its play. */
export async function findIndependentMatch(database: Database, matchId: string): Promise<PlayRecord | undefined> {
  const [row] = await selectPlayRow(database, { id: matchId });
  return row && toMatchRecord(row);
}

/**
 * Stores `match`, logs `commands` and notifies the viewers, in one atomic statement. Returns false, and stores nothing,
 * unless `match.matchVersion` directly follows the stored version. Only the events of `update` are sent.
 */
export async function storePlay(
  database: Database,
  match: PlayedMatch,
  update: MatchUpdate,
  commands: MatchCommand[],
): Promise<boolean> {
  const rows = await updatePlayRow(database, {
    commands: JSON.stringify(commands),
    message: serializeMessage(MATCH_CHANGED_TOPIC, { matchId: match.id }),
    firstEventIndex: update.firstEventIndex,
    ...match,
    clockState: JSON.stringify(match.clockState),
    events: JSON.stringify(update.events),
  });
  return rows.length > 0;
}
