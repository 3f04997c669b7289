export const TOURNAMENT_FORMATS = ['knockout', 'league', 'mixed'] as const;
export type TournamentFormat = (typeof TOURNAMENT_FORMATS)[number];

export const TOURNAMENT_STATUSES = ['draft', 'running', 'finished'] as const;

export const FIXTURE_STAGES = ['round_robin', 'knockout'] as const;
export type FixtureStage = (typeof FIXTURE_STAGES)[number];

/** The organiser's decision on a fixture. A walkover is named for the side that it is awarded to. */
export const FIXTURE_RULINGS = ['home_walkover', 'away_walkover', 'void'] as const;
export type FixtureRuling = (typeof FIXTURE_RULINGS)[number];

export const FIXTURE_OUTCOMES = ['played', 'walkover', 'void', 'bye'] as const;
export type FixtureOutcome = (typeof FIXTURE_OUTCOMES)[number];

export const WITHDRAWAL_POLICIES = ['remove_results', 'award_remaining'] as const;
export type WithdrawalPolicy = (typeof WITHDRAWAL_POLICIES)[number];

export interface TournamentStructure {
  format: TournamentFormat;
  groupsCount: number;
  legs: number;
}

export interface PointsRule {
  pointsWin: number;
  pointsDraw: number;
}

export interface FixtureScore {
  home: number;
  away: number;
}

export interface Entrant {
  id: string;
  group: string | null;
  /** The position in the knockout draw, from 1. In a mixed tournament only qualifiers have one. */
  knockoutSeed: number | null;
  /** `sequence` orders withdrawals: of two withdrawn opponents, the earlier one forfeits. */
  withdrawal: { policy: WithdrawalPolicy; sequence: number } | null;
}

export interface FixtureDraft {
  stage: FixtureStage;
  /** From 1 in each stage. */
  round: number;
  /** From 0 in each round. Knockout fixtures `2n` and `2n + 1` lead to fixture `n` of the next round. */
  indexInRound: number;
  group: string | null;
  homeEntrantId: string | null;
  awayEntrantId: string | null;
  outcome: FixtureOutcome | null;
  winnerEntrantId: string | null;
}

/** A match that has kicked off and has not been abandoned. */
export interface FixtureMatch {
  isFinished: boolean;
  score: FixtureScore;
  shootout: FixtureScore | null;
}

export interface Fixture extends FixtureDraft {
  id: string;
  match: FixtureMatch | null;
  ruling: FixtureRuling | null;
}

export interface TournamentState extends TournamentStructure, PointsRule {
  /** In seeding order. */
  entrants: Entrant[];
  /** Round-robin fixtures first, each stage ordered by `round` and `indexInRound`. */
  fixtures: Fixture[];
  /** The organiser's orders for tied entrants. One applies only while exactly its entrants are tied. */
  tieOrders: string[][];
}
