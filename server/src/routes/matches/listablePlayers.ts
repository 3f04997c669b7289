import {
  convertToAnonymousGuest,
  listParticipants,
  listUserIds,
  mapParticipants,
  type Lineups,
} from '@rondo/football-rules/lineup';
import type { MatchCommand, MatchState } from '@rondo/football-rules/match';
import type { Database } from '../../database/database';
import { findUnlistableUserIds } from '../safety/blocks';

async function replaceInLineups(
  database: Database,
  state: MatchState,
  actorId: string,
  lineups: Lineups,
): Promise<Lineups> {
  const listedIds = new Set(listUserIds(state.lineups));
  const addedIds = listUserIds(lineups).filter(userId => !listedIds.has(userId));
  const unlistableIds = addedIds.length > 0 ? await findUnlistableUserIds(database, actorId, addedIds) : new Set();

  // Only an approved claim sets `claimed`, so the stored value replaces the one in the command.
  const claimedIds = listParticipants(state.lineups).flatMap(({ userId, claimed }) => (claimed ? [userId] : []));

  return mapParticipants(lineups, participant => {
    if (participant.userId === null) {
      return participant;
    }
    return unlistableIds.has(participant.userId)
      ? convertToAnonymousGuest(participant)
      : { ...participant, guestName: null, claimed: claimedIds.includes(participant.userId) || undefined };
  });
}

/**
 * Turns each user whom the command adds, and whom the actor may not list, into an anonymous guest. Only the server can
 * make this check, and a refusal would block a match that was recorded offline.
 */
export async function replaceUnlistablePlayers(
  database: Database,
  state: MatchState,
  actorId: string,
  command: MatchCommand,
): Promise<MatchCommand> {
  if (command.kind === 'kickOff') {
    return { ...command, lineups: await replaceInLineups(database, state, actorId, command.lineups) };
  }
  if (command.kind === 'changeLineup') {
    const lineups = await replaceInLineups(database, state, actorId, { home: command.lineup, away: null });
    return { ...command, lineup: lineups.home };
  }
  return command;
}
