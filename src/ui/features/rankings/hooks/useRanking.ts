import { useMemo } from 'react';
import type { RankingEntry, RankingPage } from '../../../../data/api/endpoints.generated';
import {
  mergeRankingPages,
  useRankingPagesInfiniteQuery,
  type RankingWindow,
} from '../../../../data/rankings/rankingPages';
import type { PagedQueryResult } from '../../../shared/components';
import { useLiveRefetch } from './useLiveRefetch';

const PODIUM_SIZE = 3;
// A refetch requests every loaded page, so a long list waits longer and stays within the rate limit.
const REFETCH_DELAY_PER_PAGE_MS = 500;

export interface Ranking {
  query: PagedQueryResult;
  /** The scope's name, size and own entry. It stays available while another window of the scope loads. */
  summary: RankingPage | undefined;
  podiumEntries: RankingEntry[];
  rowEntries: RankingEntry[];
  loadPreviousPage: () => void;
}

export function useRanking(rankingWindow: RankingWindow): Ranking {
  const query = useRankingPagesInfiniteQuery(rankingWindow);
  const pages = query.currentData?.pages;
  useLiveRefetch(query, ((pages?.length ?? 1) - 1) * REFETCH_DELAY_PER_PAGE_MS);

  const entries = useMemo(() => {
    const mergedEntries = mergeRankingPages(pages ?? []);
    const podiumSize = mergedEntries[0]?.rank === 1 ? PODIUM_SIZE : 0;
    return { podiumEntries: mergedEntries.slice(0, podiumSize), rowEntries: mergedEntries.slice(podiumSize) };
  }, [pages]);

  function loadPreviousPage(): void {
    if (query.hasPreviousPage && !query.isFetching) {
      void query.fetchPreviousPage();
    }
  }

  return { query, summary: query.data?.pages[0], ...entries, loadPreviousPage };
}
