import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACING } from '../theme';
import { Button } from './Button';
import { GroupedRow } from './Card';
import { Column } from './Layout';
import { FreshnessBanner, getQueryData, QueryFallback, useIsStale, type QueryResult } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** The result of a cursor list. The result of a plain query is a list with one page. */
export interface PagedQueryResult extends QueryResult<unknown> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'initialScrollIndex' | 'onStartReached'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQueryResult;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Shown when the query succeeded with no items. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  /** Draws the rows as one card with dividers. */
  grouped?: boolean;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.sm },
  // An empty or error state is centred in the free height, as it is on screens without a list.
  emptyContent: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  header: { paddingBottom: SPACING.md },
});

// The default keeps the first visible row in view, which would hide rows that are inserted at the top. Only a list
// that loads earlier pages wants that.
const SCROLL_ANCHORING = { disabled: true };

function NextPageFooter({ query }: { query: PagedQueryResult }): ReactElement {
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

/** A virtualised list with every query state, pull to refresh, and the next page on scroll. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, items, getKey, renderItem, empty, skeleton = <ListSkeleton />, header, grouped, ...listProps } = props;
  const refreshControl = useRefreshControl(query.refetch);
  const isStale = useIsStale(query);
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && query.error === undefined) {
      query.fetchNextPage?.();
    }
  };
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        grouped ? (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </GroupedRow>
        ) : (
          renderItem(item, index)
        )
      }
      ListHeaderComponent={
        isStale || header ? (
          <Column gap="md" style={styles.header}>
            <FreshnessBanner query={query} />
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <>{getQueryData(query) === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty}</>
      }
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={props.onStartReached ? undefined : SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={items.length === 0 ? styles.emptyContent : styles.content}
    />
  );
}
