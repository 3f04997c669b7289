import type { CursorListResult } from '../../../../data/api/cursorList';
import type { MatchPage } from '../../../../data/api/endpoints.generated';
import { matchList } from '../../../../data/matchLists/matchList';

export type TeamMatchScope = 'live' | 'fixtures' | 'results';

const FILTERS = {
  live: { phase: 'live', order: 'desc' },
  fixtures: { phase: 'upcoming', order: 'asc' },
  results: { phase: 'ended', order: 'desc' },
} as const;

export function useTeamMatchList(teamId: string, scope: TeamMatchScope): CursorListResult<MatchPage> {
  return matchList.useList({ teamId, ...FILTERS[scope] });
}
