import { getDefaultFormation, type Lineup, type MatchFormat, type Side } from '@rondo/football-rules/lineup';
import { randomUUID } from 'node:crypto';
import { createMatch } from '../../src/routes/matches/service';
import type { DevContext } from '../devContext';
import { MatchScript } from '../seed/matchScript';

export const PICKUP_HALF_MINUTES = 10;

export interface PickupMatch {
  /** The goalkeeper comes first. The first home player records. */
  playerIds: Record<Side, string[]>;
  format: MatchFormat;
  kickOffTime: Date;
}

/** A participant's id is the player's user id. */
function buildLineup(format: MatchFormat, userIds: string[]): Lineup {
  const participants = userIds.map((userId, slot) => ({
    participantId: userId,
    userId,
    guestName: null,
    shirtNumber: slot + 1,
    starter: true,
    slot,
  }));
  return { formation: getDefaultFormation(format), participants };
}

/** Creates a match between two sides without teams. The returned script holds its kick-off, not yet submitted. */
export async function createPickupMatch(
  context: DevContext,
  { playerIds, format, kickOffTime }: PickupMatch,
): Promise<{ matchId: string; script: MatchScript }> {
  const newMatch = {
    id: randomUUID(),
    creatorId: playerIds.home[0] ?? '',
    format,
    halfMinutes: PICKUP_HALF_MINUTES,
    scheduledAt: kickOffTime.toISOString(),
    venue: null,
    home: { teamId: null, name: 'Bibs', colours: null },
    away: { teamId: null, name: 'Shirts', colours: null },
  };
  const match = await context.database
    .transaction()
    .execute(transaction => createMatch(transaction, newMatch, kickOffTime));
  const script = new MatchScript(match, kickOffTime);
  const lineups = { home: buildLineup(format, playerIds.home), away: buildLineup(format, playerIds.away) };
  script.addAction(0, { kind: 'kickOff', lineups });
  return { matchId: match.id, script };
}
