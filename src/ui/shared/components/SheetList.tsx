import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { SPACING } from '../theme';
import { GroupedRow } from './Card';
import { Column } from './Layout';
import { loadNextPage, NextPageFooter, type PagedQueryResult } from './NextPageFooter';
import { Text } from './Text';

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Consecutive items with the same title share a card under it. */
  getSectionTitle?: (item: Item) => string;
  /** The cursor list whose next page loads on scroll. */
  query?: PagedQueryResult;
  /** Scrolls with the rows, and is shown without any too. So is `footer`. */
  header?: ReactNode;
  footer?: ReactNode;
}

const INITIAL_ROW_COUNT = 14;

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});

/** A virtualised `CardList`, for a `Sheet` that has `fullHeight` and `scroll={false}`. */
export function SheetList<Item>(props: SheetListProps<Item>): ReactElement {
  const { items, getKey, renderItem, getSectionTitle, query, header, footer } = props;
  const sectionTitles = items.map(item => getSectionTitle?.(item) ?? '');

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const title = sectionTitles[index];
    const isFirst = title !== sectionTitles[index - 1];
    return (
      <Column gap="sm" style={isFirst && index > 0 && { paddingTop: SPACING.lg }}>
        {isFirst && title ? (
          <Text role="heading" variant="label" color="textSecondary">
            {title}
          </Text>
        ) : null}
        <GroupedRow isFirst={isFirst} isLast={title !== sectionTitles[index + 1]}>
          {renderItem(item, index)}
        </GroupedRow>
      </Column>
    );
  }

  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={items.length > 0 && styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        <Column gap="md" style={(items.length > 0 || Boolean(header)) && styles.footer}>
          {query?.hasNextPage && <NextPageFooter query={query} />}
          {footer}
        </Column>
      }
      onEndReached={query && (() => loadNextPage(query))}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
    />
  );
}
