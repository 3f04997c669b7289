import type { Lineups, MatchFormat, Side } from '../lineup';

export const MATCH_STATUSES = ['scheduled', 'live', 'halftime', 'finished', 'abandoned'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

export const GOAL_TAGS = ['header', 'long_range', 'free_kick', 'penalty', 'own_goal'] as const;
export type GoalTag = (typeof GOAL_TAGS)[number];

export const PENALTY_RESULTS = ['scored', 'missed', 'saved'] as const;
export type PenaltyResult = (typeof PENALTY_RESULTS)[number];

export const CARD_COLOURS = ['yellow', 'red'] as const;
export type CardColour = (typeof CARD_COLOURS)[number];

export const PERIOD_ACTIONS = ['kick_off', 'half_time', 'second_half', 'full_time', 'abandoned'] as const;
export type PeriodAction = (typeof PERIOD_ACTIONS)[number];

export type Period = 1 | 2;

export interface Score {
  home: number;
  away: number;
}

export interface ClockState {
  period: Period;
  /** Epoch milliseconds at which the clock last started. Null while it is stopped. */
  startedAt: number | null;
  /** Seconds of this period that had elapsed at `startedAt`, or when the clock stopped. */
  elapsedSec: number;
  addedMinutes: number;
}

/** 45+2' is `{ minute: 45, addedMinute: 2 }`. */
export interface MatchMinute {
  minute: number;
  addedMinute: number;
}

// In event details, `side` is the player's side, and player fields hold participant ids (null when unknown).

export interface GoalDetails {
  type: 'goal';
  side: Side;
  playerId: string | null;
  assistId: string | null;
  tags: GoalTag[];
  golazo: boolean;
}

export interface PenaltyDetails {
  type: 'penalty';
  side: Side;
  playerId: string | null;
  penaltyResult: PenaltyResult;
}

export interface CardDetails {
  type: 'card';
  side: Side;
  playerId: string | null;
  cardColour: CardColour;
}

export interface SubDetails {
  type: 'sub';
  side: Side;
  offId: string | null;
  onId: string | null;
}

export type EventDetails = GoalDetails | PenaltyDetails | CardDetails | SubDetails;

export interface PeriodDetails {
  type: 'period';
  periodAction: PeriodAction;
  /** The clock that an undo of this event restores. */
  clockBefore: ClockState;
}

export interface EventMetadata {
  /** The id of the command that recorded the event. Goals of an entered result append a suffix to it. */
  id: string;
  /** Position in recording order, which differs from timeline order for an event that was added later. */
  logIndex: number;
  /** The command's `clientTimestamp`. */
  createdAt: number;
  /** Null when the minute is unknown. */
  minute: number | null;
  addedMinute: number;
  undone: boolean;
}

export type PlayEvent = EventMetadata & EventDetails;
export type PeriodEvent = EventMetadata & PeriodDetails;
export type MatchEvent = PlayEvent | PeriodEvent;

export interface MatchSettings {
  format: MatchFormat;
  halfMinutes: number;
  /** True for a knockout fixture, which cannot finish level without a shoot-out. */
  requiresWinner: boolean;
}

export interface MatchState extends MatchSettings {
  status: MatchStatus;
  clockState: ClockState;
  lineups: Lineups;
  /** In timeline order, undone events included. */
  events: MatchEvent[];
  shootout: Score | null;
}
