import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from './Button';
import { Column } from './Layout';
import type { QueryResult } from './QueryView';

/** The result of a cursor list. The result of a plain query is a list with one page. */
export interface PagedQueryResult extends QueryResult<unknown> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

/** For a list's `onEndReached`. After a failure, only the button of `NextPageFooter` repeats the request. */
export function loadNextPage(query: PagedQueryResult): void {
  if (query.hasNextPage && !query.isFetching && query.error === undefined) {
    query.fetchNextPage?.();
  }
}

export function NextPageFooter({ query }: { query: PagedQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column paddingY="lg">
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      ) : (
        <Button variant="text" compact label={t('showMore')} onPress={() => void query.fetchNextPage?.()} />
      )}
    </Column>
  );
}
