import type { RankingScope } from '@rondo/football-rules/ranking';
import { api, type RankingEntry, type RankingPage } from '../api/endpoints.generated';

export interface RankingWindow {
  scope: RankingScope;
  /** The user's rank when they jumped to it, or null to start at the top. Each rank has its own cached pages. */
  anchorRank: number | null;
}

// Unlike the lists of defineCursorList, a ranking grows in both directions.
export const { useRankingPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    rankingPages: build.infiniteQuery<RankingPage, RankingWindow, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        getPreviousPageParam: page => page.previousCursor,
      },
      query: ({ queryArg: { scope, anchorRank }, pageParam }) => ({
        url: `/rankings/${scope}`,
        params: { start: anchorRank === null ? 'top' : 'me', cursor: pageParam ?? undefined },
      }),
      providesTags: ['Rankings', 'Account'],
    }),
  }),
});

/** Lists each player once: a player whose rating changed between two requests can be on two pages. */
export function mergeRankingPages(pages: readonly RankingPage[]): RankingEntry[] {
  const entries = pages.flatMap(page => page.items);
  return [...new Map(entries.map(entry => [entry.userId, entry])).values()];
}
