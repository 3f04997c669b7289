import type { MatchFormat } from '@rondo/football-rules/lineup';
import { computeScore, type MatchState, type Score } from '@rondo/football-rules/match';
import { findUnratedReason } from '@rondo/football-rules/rating';
import type { Selectable, Updateable } from 'kysely';
import type { Matches } from '../../database/tables.generated';

export type MatchRow = Selectable<Matches>;

/** A stored match, which is also a state that the rules accept. */
export type MatchRecord = Omit<MatchRow, keyof MatchState> & MatchState;

export function toShootout(row: Pick<MatchRow, 'homeShootout' | 'awayShootout'>): Score | null {
  return row.homeShootout === null || row.awayShootout === null
    ? null
    : { home: row.homeShootout, away: row.awayShootout };
}

type StateSourceRow = Pick<MatchRow, Exclude<keyof MatchState, 'shootout'> | 'homeShootout' | 'awayShootout'>;

export function toMatchRecord<Row extends StateSourceRow>(row: Row): Omit<Row, keyof MatchState> & MatchState {
  return { ...row, format: row.format as MatchFormat, shootout: toShootout(row) };
}

export type StateColumns = Required<
  Pick<
    Updateable<Matches>,
    | 'status'
    | 'clockState'
    | 'lineups'
    | 'events'
    | 'homeScore'
    | 'awayScore'
    | 'homeShootout'
    | 'awayShootout'
    | 'rated'
  >
>;

export function toStateColumns(state: MatchState): StateColumns {
  const score = computeScore(state.events);
  return {
    status: state.status,
    clockState: JSON.stringify(state.clockState),
    lineups: JSON.stringify(state.lineups),
    events: JSON.stringify(state.events),
    homeScore: score.home,
    awayScore: score.away,
    homeShootout: state.shootout?.home ?? null,
    awayShootout: state.shootout?.away ?? null,
    rated: findUnratedReason(state) === null,
  };
}

export function listTeamIds(match: Pick<MatchRow, 'homeTeamId' | 'awayTeamId'>): string[] {
  return [match.homeTeamId, match.awayTeamId].filter(teamId => teamId !== null);
}
