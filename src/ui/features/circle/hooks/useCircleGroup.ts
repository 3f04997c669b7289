import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useListRivalsQuery, type CirclePlayer, type Rival } from '../../../../data/api/endpoints.generated';
import { circleList } from '../../../../data/circle/circleLists';
import type { PagedQueryResult } from '../../../shared/components';

export const CIRCLE_GROUPS = ['connections', 'teammates', 'rivals', 'nearby'] as const;
export type CircleGroup = (typeof CIRCLE_GROUPS)[number];

export type CircleEntry = Rival | { player: CirclePlayer };

/** Gives rivals and the other groups one shape, so that one list shows them all and keeps its header mounted. */
export function useCircleGroup(group: CircleGroup): { query: PagedQueryResult; entries: CircleEntry[] } {
  const players = circleList.useList(group === 'rivals' ? skipToken : { group });
  const rivals = useListRivalsQuery(group === 'rivals' ? undefined : skipToken);
  const playerEntries = useMemo(() => players.items.map(player => ({ player })), [players.items]);
  return group === 'rivals'
    ? { query: rivals, entries: rivals.currentData?.items ?? [] }
    : { query: players, entries: playerEntries };
}
