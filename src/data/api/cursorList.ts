import type { SerializedError, ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { skipToken, type FetchArgs, type FetchBaseQueryError, type SkipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { baseApi } from './baseApi';

export interface CursorPage {
  items: unknown[];
  nextCursor: string | null;
}

/** A generated endpoint that takes `cursor` and returns a page. */
interface PageEndpoint<Args, Page> {
  name: string;
  Types: { QueryArg: Args; ResultType: Page };
}

export interface CursorListResult<Page extends CursorPage> {
  /** The items of all loaded pages. */
  items: Page['items'];
  /** The first page, with any fields beside its items. It is undefined until these arguments have data. */
  data: Page | undefined;
  error: FetchBaseQueryError | SerializedError | undefined;
  fulfilledTimeStamp: number | undefined;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing on the last page or during another request, so it can be passed as `onEndReached`. */
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
}

export interface CursorList<Args, Page extends CursorPage> {
  useList: (args: Args | SkipToken) => CursorListResult<Page>;
  /** Returns the items of the pages that `action` delivers, and none for any other action. */
  getFetchedItems: (action: unknown) => Page['items'];
  /** Returns an action that edits the cached pages in place, for optimistic and realtime updates. */
  updatePages: (
    args: Args,
    recipe: (pages: Page[]) => void,
  ) => ThunkAction<{ undo: () => void }, unknown, unknown, UnknownAction>;
}

interface PageEndpointDefinition {
  query: (args: object) => FetchArgs;
  providesTags?: never[];
}

function getEndpointDefinition(name: string): PageEndpointDefinition {
  const definition = {};
  baseApi.enhanceEndpoints({ endpoints: { [name]: (generated: object) => Object.assign(definition, generated) } });
  return definition as PageEndpointDefinition;
}

/**
 * Turns a generated page endpoint into an infinite list with the same URL and tags. Call it once, at module level:
 * `export const matchList = defineCursorList(api.endpoints.listMatches)`.
 */
export function defineCursorList<Args extends { cursor?: string }, Page extends CursorPage>(
  endpoint: PageEndpoint<Args, Page>,
): CursorList<Args, Page> {
  const { query, providesTags } = getEndpointDefinition(endpoint.name);
  // The literal type lets RTK Query infer the endpoint's hook, which it cannot do for an arbitrary string key.
  const listName = `${endpoint.name}Pages` as 'list';
  const listApi = baseApi.injectEndpoints({
    endpoints: build => ({
      [listName]: build.infiniteQuery<CursorPage, object, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
        query: ({ queryArg, pageParam }) => query({ ...queryArg, cursor: pageParam ?? undefined }),
        providesTags,
      }),
    }),
  });

  function useList(args: Args | SkipToken): CursorListResult<Page> {
    const result = listApi.endpoints[listName].useInfiniteQuery(args);
    const { error, fulfilledTimeStamp, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = result;
    const pages = result.currentData?.pages as Page[] | undefined;
    const isSkipped = args === skipToken;
    return {
      items: useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]),
      data: pages?.[0],
      error,
      fulfilledTimeStamp,
      isFetching,
      hasNextPage,
      isFetchingNextPage,
      fetchNextPage: useCallback(() => {
        if (hasNextPage && !isFetching) {
          void fetchNextPage();
        }
      }, [hasNextPage, isFetching, fetchNextPage]),
      refetch: useCallback(async () => (isSkipped ? undefined : await refetch()), [isSkipped, refetch]),
    };
  }

  const updatePages = (args: Args, recipe: (pages: Page[]) => void): unknown =>
    listApi.util.updateQueryData(listName, args, draft => recipe(draft.pages as Page[]));
  const getFetchedItems = (action: unknown): Page['items'] =>
    listApi.endpoints[listName].matchFulfilled(action)
      ? (action.payload as unknown as { pages: Page[] }).pages.flatMap(page => page.items)
      : [];
  return { useList, getFetchedItems, updatePages: updatePages as CursorList<Args, Page>['updatePages'] };
}
