import { listUserIds } from '@rondo/football-rules/lineup';
import { hasEnded, isInProgress } from '@rondo/football-rules/match';
import type { Database } from '../../database/database';
import { enqueueNotification } from '../notifications/enqueue';
import { findTeamRoles, listCaptainIds } from '../teams/membership';
import type { MatchRecord } from './matchRecord';

interface Cause {
  actorId: string | undefined;
  now: Date;
}

function getAnnouncement(previous: MatchRecord, match: MatchRecord): 'kick_off' | 'result' | 'result_corrected' | null {
  if (previous.status === 'scheduled' && isInProgress(match.status)) {
    return 'kick_off';
  }
  if (previous.status !== 'finished') {
    return match.status === 'finished' ? 'result' : null;
  }
  const [previousResult, result] = [previous, match].map(({ status, events, shootout, rated }) =>
    JSON.stringify([status, events, shootout, rated]),
  );
  return hasEnded(match.status) && result !== previousResult ? 'result_corrected' : null;
}

/** Tells the listed players of their selection, the kick-off, the result and any correction to it. */
export async function notifyPlayers(
  transaction: Database,
  previousMatch: MatchRecord,
  match: MatchRecord,
  { actorId, now }: Cause,
): Promise<void> {
  const matchId = match.id;
  const playerIds = listUserIds(match.lineups);
  const kind = getAnnouncement(previousMatch, match);
  if (kind) {
    await enqueueNotification(transaction, playerIds, { kind, matchId, actorId }, now);
  } else if (actorId) {
    const previousPlayerIds = listUserIds(previousMatch.lineups);
    const addedIds = playerIds.filter(userId => !previousPlayerIds.includes(userId));
    await enqueueNotification(transaction, addedIds, { kind: 'added_to_lineup', matchId, actorId }, now);
  }
}

/** Tells the captains of each of `teamIds` that someone outside the team has chosen it for the match. */
export async function notifyChosenTeams(
  transaction: Database,
  matchId: string,
  teamIds: string[],
  { actorId, now }: Cause & { actorId: string },
): Promise<void> {
  const actorRoles = await findTeamRoles(transaction, actorId, teamIds);
  for (const teamId of teamIds.filter(id => !actorRoles.has(id))) {
    const captainIds = await listCaptainIds(transaction, [teamId]);
    await enqueueNotification(transaction, captainIds, { kind: 'team_added_to_match', matchId, teamId, actorId }, now);
  }
}
