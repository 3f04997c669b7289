import { listFormations, type Lineup, type MatchFormat, type Side } from '@rondo/football-rules/lineup';
import { createMatchCommand, type MatchAction, type MatchState } from '@rondo/football-rules/match';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context';
import { submitCommands } from '../../src/routes/matches/commandService';
import { findMatch } from '../../src/routes/matches/repository';
import { createMatch } from '../../src/routes/matches/service';

export type SidePlayerIds = Record<Side, string[]>;

/** A participant's id is the user id. The first player is the goalkeeper, and guests fill the remaining slots. */
function buildLineup(format: MatchFormat, userIds: string[]): Lineup {
  const participants = Array.from({ length: format }, (_, slot) => ({
    participantId: userIds[slot] ?? randomUUID(),
    userId: userIds[slot] ?? null,
    guestName: null,
    shirtNumber: slot + 1,
    starter: true,
    slot,
  }));
  return { formation: listFormations(format)[0] ?? '', participants };
}

/** Submits one command as the match's recorder. `buildAction` receives the stored state. */
export async function submitAction(
  context: AppContext,
  matchId: string,
  buildAction: (state: MatchState) => MatchAction,
): Promise<void> {
  const match = await findMatch(context.database, matchId);
  if (!match) {
    throw new Error(`Match ${matchId} does not exist`);
  }
  const envelope = {
    id: randomUUID(),
    clientSeq: match.lastClientSeq + 1,
    clientTimestamp: context.clock.now().getTime(),
  };
  const rejection = await submitCommands(context, matchId, match.recorderId, {
    deviceId: match.recorderDeviceId ?? randomUUID(),
    recorderEpoch: match.recorderEpoch,
    commands: [createMatchCommand(match, buildAction(match), envelope)],
  });
  if (rejection) {
    throw new Error(`Match ${matchId} rejected a command: ${rejection.error.message}`);
  }
}

/** Creates a match, recorded by the first home player, and kicks it off. Returns its id. */
export async function kickOffMatch(
  context: AppContext,
  playerIds: SidePlayerIds,
  format: MatchFormat,
): Promise<string> {
  const now = context.clock.now();
  const newMatch = {
    id: randomUUID(),
    creatorId: playerIds.home[0] ?? '',
    format,
    halfMinutes: 20,
    scheduledAt: now.toISOString(),
    venue: null,
    home: { teamId: null, name: 'Bibs', colours: null },
    away: { teamId: null, name: 'Shirts', colours: null },
  };
  await context.database.transaction().execute(transaction => createMatch(transaction, newMatch, now));
  const lineups = { home: buildLineup(format, playerIds.home), away: buildLineup(format, playerIds.away) };
  await submitAction(context, newMatch.id, () => ({ kind: 'kickOff', lineups }));
  return newMatch.id;
}

export function finishMatch(context: AppContext, matchId: string): Promise<void> {
  return submitAction(context, matchId, () => ({ kind: 'finish' }));
}

export interface Goal {
  side: Side;
  playerId?: string;
  assistId?: string;
  golazo?: boolean;
}

export function recordGoal(context: AppContext, matchId: string, goal: Goal): Promise<void> {
  return submitAction(context, matchId, () => ({
    kind: 'recordEvent',
    details: { type: 'goal', playerId: null, assistId: null, tags: [], golazo: false, ...goal },
  }));
}
