import type { Side } from '../lineup';
import { replayEvents } from './replay';
import { getScoringSide, isOwnGoal, isPenaltyGoal } from './score';
import type { MatchEvent, MatchState, PlayEvent, Score } from './types';

export interface TimelineEntry {
  event: MatchEvent;
  /** The running score after the event. */
  score: Score;
  /** The side that the event counts for. Null when it is not a goal, or is undone. */
  scoringSide: Side | null;
  ownGoal: boolean;
  penaltyGoal: boolean;
  /** True for a yellow card that produces a red. */
  secondYellow: boolean;
}

/** Returns every event, oldest first and undone ones included, with the values that derive from earlier events. */
export function buildTimeline({ lineups, events }: Pick<MatchState, 'lineups' | 'events'>): TimelineEntry[] {
  const { secondYellowEventIds } = replayEvents(lineups, events);
  let score: Score = { home: 0, away: 0 };
  return events.map(event => {
    const scoringSide = event.undone ? null : getScoringSide(event);
    if (scoringSide) {
      score = { ...score, [scoringSide]: score[scoringSide] + 1 };
    }
    return {
      event,
      score,
      scoringSide,
      ownGoal: isOwnGoal(event),
      penaltyGoal: isPenaltyGoal(event),
      secondYellow: secondYellowEventIds.has(event.id),
    };
  });
}

export type EventKind =
  'goal' | 'golazo' | 'ownGoal' | 'scored' | 'missed' | 'saved' | 'yellow' | 'secondYellow' | 'red' | 'sub';

export function getEventKind(event: PlayEvent, entry: TimelineEntry): EventKind {
  switch (event.type) {
    case 'goal':
      if (entry.ownGoal) {
        return 'ownGoal';
      }
      return event.golazo ? 'golazo' : 'goal';
    case 'penalty':
      return event.penaltyResult;
    case 'card':
      return entry.secondYellow ? 'secondYellow' : event.cardColour;
    case 'sub':
      return 'sub';
  }
}
