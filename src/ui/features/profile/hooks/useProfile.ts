import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useState } from 'react';
import {
  useGetPlayerInsightsQuery,
  useGetPlayerQuery,
  type PlayerInsights,
  type PlayerMatch,
  type PlayerProfile,
} from '../../../../data/api/endpoints.generated';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { playerMatchList } from '../../../../data/players/playerQueries';
import { useRealtimeEvent } from '../../../../data/realtime/hooks';
import type { PagedQueryResult } from '../../../shared/components';
import { getErrorCode } from '../../../shared/i18n';

export const PROFILE_TABS = ['matches', 'insights', 'badges'] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];

interface ProfileModel {
  player: PlayerProfile | undefined;
  /** The account is deleted or suspended, so cached data must not be shown either. */
  isUnavailable: boolean;
  tab: ProfileTab;
  setTab: (tab: ProfileTab) => void;
  /** The query whose state the screen shows. Its `refetch` covers the player and the open tab. */
  query: PagedQueryResult;
  /** Empty unless the Matches tab is open. */
  matches: PlayerMatch[];
  insights: PlayerInsights | undefined;
}

export function useProfile(userId: string, isOwn: boolean): ProfileModel {
  const [tab, setTab] = useState<ProfileTab>('matches');
  const playerQuery = useGetPlayerQuery({ id: userId });
  const matchesQuery = playerMatchList.useList(tab === 'matches' ? { id: userId } : skipToken);
  const insightsQuery = useGetPlayerInsightsQuery(tab === 'insights' ? { id: userId } : skipToken);
  const tabQuery = { matches: matchesQuery, insights: insightsQuery, badges: playerQuery }[tab];
  const player = playerQuery.currentData;

  const refetchPlayer = playerQuery.refetch;
  const refetchTab = tabQuery.refetch;
  const refetch = useCallback(() => Promise.all([refetchPlayer(), refetchTab()]), [refetchPlayer, refetchTab]);
  // The Profile tab stays mounted while matches finish elsewhere.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  // The user is notified of each result, correction and badge of their own.
  const isFocused = useIsFocused();
  const queueRefetch = useQueuedRefetch({ isFetching: playerQuery.isFetching || tabQuery.isFetching, refetch });
  useRealtimeEvent('notifications:changed', () => isOwn && isFocused && queueRefetch());

  return {
    player,
    isUnavailable: getErrorCode(playerQuery.error) === 'NOT_FOUND',
    tab,
    setTab,
    query: { ...(player ? tabQuery : playerQuery), refetch },
    matches: player ? matchesQuery.items : [],
    insights: insightsQuery.currentData,
  };
}
