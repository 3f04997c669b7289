import type { PlayerPosition } from '../input';
import { getFormationSlots, getOpposingSide, listParticipants, type Side } from '../lineup';
import { replayEvents } from './replay';
import { computeScore, getOutcome, getScoringSide, isOwnGoal, type MatchOutcome } from './score';
import type { MatchEvent, MatchState } from './types';

export interface PlayerStatistics {
  participantId: string;
  userId: string | null;
  side: Side;
  outcome: MatchOutcome;
  /** False for an unused substitute. */
  appeared: boolean;
  /** The position of the first slot that the player occupied. */
  position: PlayerPosition | null;
  /** Includes scored penalties and excludes own goals. */
  goals: number;
  assists: number;
  golazos: number;
  ownGoals: number;
  yellowCards: number;
  sentOff: boolean;
  /** The side conceded no goal, and the player appeared in a GK or DEF slot. */
  cleanSheet: boolean;
}

function isActiveGoal(event: MatchEvent): boolean {
  return !event.undone && getScoringSide(event) !== null;
}

function listPlayerGoals(events: readonly MatchEvent[], participantId: string): MatchEvent[] {
  return events.filter(event => 'playerId' in event && event.playerId === participantId && isActiveGoal(event));
}

/** Includes scored penalties and excludes own goals. */
export function countPlayerGoals(events: readonly MatchEvent[], participantId: string): number {
  return listPlayerGoals(events, participantId).filter(event => !isOwnGoal(event)).length;
}

/** Returns one row per participant, guests included, for the match as it stands. */
export function computePlayerStatistics({
  lineups,
  events,
}: Pick<MatchState, 'lineups' | 'events'>): PlayerStatistics[] {
  const { players } = replayEvents(lineups, events);
  const score = computeScore(events);
  const goalEvents = events.filter(isActiveGoal);

  return listParticipants(lineups).map(({ participantId, userId, side }) => {
    const player = players.get(participantId);
    const slots = getFormationSlots(lineups[side]?.formation ?? '');
    const positions = (player?.playedSlots ?? []).flatMap(slot => slots[slot]?.position ?? []);
    const playerGoals = listPlayerGoals(goalEvents, participantId);
    const goals = countPlayerGoals(playerGoals, participantId);
    const assists = goalEvents.filter(event => event.type === 'goal' && event.assistId === participantId).length;

    return {
      participantId,
      userId,
      side,
      outcome: getOutcome(score, side),
      appeared: positions.length > 0 || playerGoals.length > 0 || assists > 0,
      position: positions[0] ?? null,
      goals,
      assists,
      golazos: playerGoals.filter(event => event.type === 'goal' && event.golazo).length,
      ownGoals: playerGoals.length - goals,
      yellowCards: player?.yellowCardCount ?? 0,
      sentOff: player?.sentOff ?? false,
      cleanSheet: score[getOpposingSide(side)] === 0 && (positions.includes('GK') || positions.includes('DEF')),
    };
  });
}
