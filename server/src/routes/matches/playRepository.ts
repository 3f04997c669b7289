import { computeScore, type MatchCommand, type MatchState } from '@rondo/football-rules/match';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { buildPublishExpression } from '../../realtime/topics';
import type { MatchRecord } from './matchRecord';
import { MATCH_CHANGED_TOPIC } from './repository';

export type RecorderColumns = Pick<
  MatchRecord,
  'recorderDeviceId' | 'lastClientSeq' | 'lastHeartbeatAt' | 'previousRecorderId' | 'previousDeviceId'
>;

export interface Play {
  /** Has the status and line-ups of the stored match. */
  state: MatchState;
  commands: MatchCommand[];
  recorder: RecorderColumns;
  now: Date;
}

/** Logs the commands, updates the locked match and notifies its viewers, all in one round trip. */
export async function storePlay(
  transaction: Database,
  previousMatch: MatchRecord,
  { state: { clockState, events, shootout }, commands, recorder, now }: Play,
): Promise<{ match: MatchRecord; isPinned: boolean }> {
  const { id, recorderId } = previousMatch;
  const matchVersion = previousMatch.matchVersion + 1;
  const { home: homeScore, away: awayScore } = computeScore(events);
  const { home: homeShootout = null, away: awayShootout = null } = shootout ?? {};

  const { rows } = await sql<{ isPinned: boolean }>`
    WITH logged AS (
      INSERT INTO match_commands (match_id, id, user_id, match_version, command, is_correction, received_at)
      SELECT ${id}, (command ->> 'id')::uuid, ${recorderId}, ${matchVersion}, command, false, ${now}
      FROM json_array_elements(${JSON.stringify(commands)}) AS command
    )
    UPDATE matches SET
      match_version = ${matchVersion},
      clock_state = ${JSON.stringify(clockState)},
      events = ${JSON.stringify(events)},
      home_score = ${homeScore},
      away_score = ${awayScore},
      home_shootout = ${homeShootout},
      away_shootout = ${awayShootout},
      recorder_device_id = ${recorder.recorderDeviceId},
      last_client_seq = ${recorder.lastClientSeq},
      last_heartbeat_at = ${recorder.lastHeartbeatAt},
      previous_recorder_id = ${recorder.previousRecorderId},
      previous_device_id = ${recorder.previousDeviceId}
    WHERE id = ${id}
    RETURNING
      ${buildPublishExpression(MATCH_CHANGED_TOPIC, { matchId: id })},
      EXISTS (SELECT FROM score_pins WHERE match_id = matches.id) AS is_pinned`.execute(transaction);

  const columns = { matchVersion, homeScore, awayScore, homeShootout, awayShootout, ...recorder };
  return {
    match: { ...previousMatch, ...columns, clockState, events, shootout },
    isPinned: rows[0]?.isPinned ?? false,
  };
}
