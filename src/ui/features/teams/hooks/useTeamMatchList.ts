import { useMemo } from 'react';
import type { CursorListResult } from '../../../../data/api/cursorList';
import type { MatchPage } from '../../../../data/api/endpoints.generated';
import { matchList } from '../../../../data/matchLists/matchList';

export type TeamMatchScope = 'live' | 'fixtures' | 'results';

const FILTERS = {
  live: { phase: 'live', order: 'desc' },
  fixtures: { phase: 'upcoming', order: 'asc' },
  results: { phase: 'ended', order: 'desc' },
} as const;

/** Omits the viewer's `ratingChange`, which would read as the team's on a team's page. */
export function useTeamMatchList(teamId: string, scope: TeamMatchScope): CursorListResult<MatchPage> {
  const list = matchList.useList({ teamId, ...FILTERS[scope] });
  const items = useMemo(() => list.items.map(match => ({ ...match, ratingChange: null })), [list.items]);
  return { ...list, items };
}
