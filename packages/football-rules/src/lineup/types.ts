import type { PlayerPosition } from '../input';

export const MATCH_FORMATS = [3, 5, 7, 11] as const;
/** Starters per side. */
export type MatchFormat = (typeof MATCH_FORMATS)[number];

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export const GUEST_NAME_LENGTH = { min: 1, max: 40 } as const;
export const SHIRT_NUMBER_RANGE = { min: 1, max: 99 } as const;

/** A registered player has a `userId`, a named guest a `guestName`, and an anonymous guest neither. */
export interface Participant {
  participantId: string;
  userId: string | null;
  guestName: string | null;
  shirtNumber: number | null;
  starter: boolean;
  /** Index into the formation's slots. Null on the bench, and for a starter who is not assigned yet. */
  slot: number | null;
  /** The user played as a guest and claimed the entry later. It gives them statistics, and stays out of the ratings. */
  claimed?: boolean;
}

/** The line-up at kick-off. Substitutions are events and do not change it. */
export interface Lineup {
  formation: string;
  participants: Participant[];
}

export interface Lineups {
  home: Lineup | null;
  away: Lineup | null;
}

export interface FormationSlot {
  slot: number;
  position: PlayerPosition;
  /** 0 is the left touchline and 1 the right. */
  x: number;
  /** 0 is the opponents' goal line and 1 the side's own. */
  y: number;
}

export type LineupError =
  | { code: 'FORMATION_INVALID'; formation: string }
  | { code: 'STARTER_COUNT_MISMATCH'; expectedCount: number; starterCount: number }
  | { code: 'GOALKEEPER_REQUIRED' }
  | { code: 'SLOT_INVALID'; participantId: string }
  | { code: 'BENCH_TOO_LARGE'; maxCount: number; benchCount: number }
  | { code: 'PLAYER_DUPLICATED'; participantId: string }
  | { code: 'PLAYER_ON_BOTH_SIDES'; participantId: string };
