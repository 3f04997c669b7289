import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { GroupedRow } from './Card';
import { Column } from './Layout';
import { loadNextPage, NextPageFooter, type PagedQueryResult } from './NextPageFooter';
import { FreshnessBanner, getQueryData, QueryFallback, useIsStale } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

export type { PagedQueryResult };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'extraData' | 'initialScrollIndex' | 'onStartReached' | 'onScroll'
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

/** A virtualised list with every query state, pull to refresh, and the next page on scroll. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, items, getKey, renderItem, empty, skeleton = <ListSkeleton />, header, grouped, ...listProps } = props;
  const refreshControl = useRefreshControl(query.refetch);
  const isStale = useIsStale(query);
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
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={props.onStartReached ? undefined : SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={items.length === 0 ? styles.emptyContent : styles.content}
    />
  );
}
