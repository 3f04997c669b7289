import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { GroupedRow } from './Card';

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

const INITIAL_ROW_COUNT = 14;

/** A virtualised `CardList`, for a `Sheet` that has `fullHeight` and `scroll={false}`. */
export function SheetList<Item>({ items, getKey, renderItem }: SheetListProps<Item>): ReactElement {
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }: ListRenderItemInfo<Item>) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </GroupedRow>
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
    />
  );
}
