import { getOpposingSide, type Side } from '../lineup';
import type { EventDetails, MatchEvent, MatchState, PeriodDetails, Score } from './types';

export type MatchOutcome = 'win' | 'draw' | 'loss';

export function isOwnGoal(event: EventDetails | PeriodDetails): boolean {
  return event.type === 'goal' && event.tags.includes('own_goal');
}

/** True for a scored penalty, whether the goal sheet or the penalty sheet recorded it. */
export function isPenaltyGoal(event: EventDetails | PeriodDetails): boolean {
  return event.type === 'penalty'
    ? event.penaltyResult === 'scored'
    : event.type === 'goal' && event.tags.includes('penalty');
}

/** Returns the side whose score the event increases, or null when it is not a goal. Ignores `undone`. */
export function getScoringSide(event: EventDetails | PeriodDetails): Side | null {
  if (event.type === 'goal') {
    return isOwnGoal(event) ? getOpposingSide(event.side) : event.side;
  }
  return event.type === 'penalty' && event.penaltyResult === 'scored' ? event.side : null;
}

export function computeScore(events: readonly MatchEvent[]): Score {
  const score = { home: 0, away: 0 };
  for (const event of events) {
    const scoringSide = event.undone ? null : getScoringSide(event);
    if (scoringSide) {
      score[scoringSide]++;
    }
  }
  return score;
}

export function getLeadingSide(score: Score): Side | null {
  if (score.home === score.away) {
    return null;
  }
  return score.home > score.away ? 'home' : 'away';
}

/** Returns the outcome for ratings and form, in which a shoot-out is a draw. */
export function getOutcome(score: Score, side: Side): MatchOutcome {
  const leadingSide = getLeadingSide(score);
  if (leadingSide === null) {
    return 'draw';
  }
  return leadingSide === side ? 'win' : 'loss';
}

/** Returns the side that advances, by the score and then by the shoot-out. */
export function getWinningSide(score: Score, shootout: Score | null): Side | null {
  return getLeadingSide(score) ?? (shootout && getLeadingSide(shootout));
}

/** True when the match cannot finish until a shoot-out is recorded. */
export function isShootoutRequired(state: MatchState): boolean {
  return state.requiresWinner && getWinningSide(computeScore(state.events), state.shootout) === null;
}
