import { findPeriodEvent, getStartTime, hasEnded, type MatchState } from '@rondo/football-rules/match';
import type { Database } from '../../database/database';
import { enqueueScorePush } from '../notifications/enqueue';
import { recordStrangerListings } from '../safety/strangerListings';
import { updateFixtureFromMatch } from '../tournaments/progressService';
import { toStateColumns, type MatchRecord } from './matchRecord';
import { notifyPlayers } from './notifications';
import { updateMatch, updatePlayState, type MatchChanges } from './repository';
import { recomputeMatchResults } from './results/recomputeMatchResults';

export interface StateChange {
  state: MatchState;
  /** The user who made the change, who is not notified of it. */
  actorId?: string;
  now: Date;
  /** Other columns to write in the same statement. */
  changes?: MatchChanges;
}

function getKickOffTime(match: MatchRecord, state: MatchState, now: Date): Date | null {
  if (state.status === 'scheduled') {
    return null;
  }
  const kickOff = findPeriodEvent(state.events, 'kick_off');
  if (match.kickedOffAt && kickOff?.id === findPeriodEvent(match.events, 'kick_off')?.id) {
    return match.kickedOffAt;
  }
  return new Date(Math.min(getStartTime(state.events, match.scheduledAt.getTime()), now.getTime()));
}

/** Stores a new state of a locked match, and updates everything that derives from it. */
export async function saveMatchState(
  transaction: Database,
  previousMatch: MatchRecord,
  { state, actorId, now, changes }: StateChange,
): Promise<MatchRecord> {
  const hasLineupChanged =
    state.lineups !== previousMatch.lineups && JSON.stringify(state.lineups) !== JSON.stringify(previousMatch.lineups);
  // Voiding and restoring change the fixture's ruling and the permissions, which a play-state update does not carry.
  const hasDetailsChanged = hasLineupChanged || previousMatch.voided || changes?.voided === true;
  const writeChanges = hasDetailsChanged ? updateMatch : updatePlayState;
  const match = await writeChanges(transaction, previousMatch, {
    ...toStateColumns(state),
    kickedOffAt: getKickOffTime(previousMatch, state, now),
    endedAt: hasEnded(state.status) ? (previousMatch.endedAt ?? now) : null,
    ...changes,
  });

  const hasReturnedToScheduled = match.status === 'scheduled' && previousMatch.status !== 'scheduled';
  if (match.status === 'finished' || previousMatch.status === 'finished' || hasReturnedToScheduled) {
    await recomputeMatchResults(transaction, match, now);
  }
  await recordStrangerListings(transaction, previousMatch, match, actorId ?? match.recorderId);
  await notifyPlayers(transaction, previousMatch, match, { actorId, now });
  await enqueueScorePush(transaction, match.id);
  await updateFixtureFromMatch(transaction, previousMatch, match);
  return match;
}
