import type { MatchFormat } from '@rondo/football-rules/lineup';
import type { ClockState, MatchState, MatchStatus, Score } from '@rondo/football-rules/match';
import type { TeamAppearance } from '../components';

export interface MatchSides {
  home: TeamAppearance;
  away: TeamAppearance;
}

/** The fields that rows, cards and scoreboards read. A match and a match summary both have them. */
export interface MatchOverview extends MatchSides {
  id: string;
  format: MatchFormat;
  halfMinutes: number;
  status: MatchStatus;
  startsAt: string;
  score: Score;
  shootout: Score | null;
  clockState: ClockState;
  viewerCount?: number;
  lastHeartbeatAt?: number | null;
  fixture?: { tournamentName: string } | null;
  ratingChange?: number | null;
  stream?: { status: string } | null;
}

export interface ListedPlayer {
  userId: string;
  displayName: string | null;
  photoUrl?: string | null;
}

/** The fields that resolve a participant's name. */
export interface MatchRoster extends Pick<MatchState, 'lineups'> {
  players: readonly ListedPlayer[];
}

export type MatchRecord = MatchSides & MatchRoster & Pick<MatchState, 'events'>;
