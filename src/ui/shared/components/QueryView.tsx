import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../data/store/hooks';
import { formatTimeAgo, isNetworkError } from '../i18n';
import { Banner } from './Banner';
import { ErrorState } from './EmptyState';
import { Column } from './Layout';
import { useCurrentTime } from './useCurrentTime';

/** The fields of a query result or a cursor list that decide which state to show. */
export interface QueryResult<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** RTK Query's `data` can belong to earlier arguments, so `currentData` takes precedence where the result has it. */
export function getQueryData<Data>(query: QueryResult<Data>): Data | undefined {
  return 'currentData' in query ? query.currentData : query.data;
}

function OfflineBanner({ updatedAt }: { updatedAt: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const message =
    updatedAt === undefined
      ? t('state.offlineCached')
      : t('state.offlineCachedAt', { age: formatTimeAgo(updatedAt, now) });
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}

/** Whether the cached data of `query` may be out of date. */
export function useIsStale(query: QueryResult<unknown>): boolean {
  const isOnline = useIsOnline();
  return getQueryData(query) !== undefined && (!isOnline || query.error !== undefined);
}

/** Labels cached data while the phone is offline or a refresh has failed. */
export function FreshnessBanner({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsStale(query)) {
    return null;
  }
  if (query.error === undefined || isNetworkError(query.error)) {
    return <OfflineBanner updatedAt={query.fulfilledTimeStamp} />;
  }
  const retryAction = { label: t('retry'), onPress: () => void query.refetch() };
  return <Banner tone="warning" message={t('state.refreshFailed')} actions={[retryAction]} />;
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeleton: ReactNode;
  /** Gives `skeleton` the free height of the parent. */
  grow?: boolean;
}

/** The skeleton or the error of a query that has no data. */
export function QueryFallback({ query, skeleton, grow }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.error !== undefined) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Column role="progressbar" aria-label={t('loading')} accessible gap="lg" style={grow && { flexGrow: 1 }}>
      {skeleton}
    </Column>
  );
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with retry, the offline state, or the data under its freshness label. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  const data = getQueryData(query);
  if (data === undefined) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <FreshnessBanner query={query} />
      {children(data)}
    </>
  );
}
