import type { Entrant, Fixture, FixtureOutcome, FixtureScore } from './types';

const WALKOVER_GOALS = 3;

export interface FixtureDecision {
  outcome: FixtureOutcome | null;
  winnerEntrantId: string | null;
}

export const UNDECIDED: FixtureDecision = { outcome: null, winnerEntrantId: null };
export const VOID: FixtureDecision = { outcome: 'void', winnerEntrantId: null };

export function awardWalkover(winner: Entrant): FixtureDecision {
  return { outcome: 'walkover', winnerEntrantId: winner.id };
}

function findWinner(score: FixtureScore | null, home: Entrant, away: Entrant): Entrant | null {
  if (score === null || score.home === score.away) {
    return null;
  }
  return score.home > score.away ? home : away;
}

function decideByWithdrawal(home: Entrant, away: Entrant): FixtureDecision {
  const homeSequence = home.withdrawal?.sequence ?? Infinity;
  const awaySequence = away.withdrawal?.sequence ?? Infinity;
  return homeSequence === awaySequence ? UNDECIDED : awardWalkover(homeSequence > awaySequence ? home : away);
}

/** Decides a fixture between two known entrants. A ruling overrides the match, and a match overrides a forfeit. */
export function decideFixture(fixture: Fixture, home: Entrant, away: Entrant): FixtureDecision {
  const { stage, ruling, match } = fixture;
  const hasRemovedEntrant = [home, away].some(entrant => entrant.withdrawal?.policy === 'remove_results');
  if (ruling === 'void' || (stage === 'round_robin' && hasRemovedEntrant)) {
    return VOID;
  }
  if (ruling !== null) {
    return awardWalkover(ruling === 'home_walkover' ? home : away);
  }
  if (match === null) {
    return decideByWithdrawal(home, away);
  }
  if (!match.isFinished) {
    return UNDECIDED;
  }
  const winner = findWinner(match.score, home, away);
  if (stage === 'round_robin') {
    return { outcome: 'played', winnerEntrantId: winner?.id ?? null };
  }
  const knockoutWinner = winner ?? findWinner(match.shootout, home, away);
  return knockoutWinner === null ? UNDECIDED : { outcome: 'played', winnerEntrantId: knockoutWinner.id };
}

export interface ScoredFixture extends Pick<Fixture, 'outcome' | 'homeEntrantId'> {
  /** Read only for a walkover. */
  winnerEntrantId: string | null;
  match: { score: FixtureScore } | null;
}

/** The score that counts for a fixture: 3–0 for a walkover, and the current score while it is live. */
export function getFixtureScore(fixture: ScoredFixture): FixtureScore | null {
  if (fixture.outcome === 'walkover') {
    const isHomeWin = fixture.winnerEntrantId === fixture.homeEntrantId;
    return isHomeWin ? { home: WALKOVER_GOALS, away: 0 } : { home: 0, away: WALKOVER_GOALS };
  }
  return fixture.outcome === 'void' ? null : (fixture.match?.score ?? null);
}

/** A started fixture keeps its sides: it has a match that kicked off, or the organiser's ruling. */
export function hasFixtureStarted(fixture: Pick<Fixture, 'match' | 'ruling'>): boolean {
  return fixture.match !== null || fixture.ruling !== null;
}
