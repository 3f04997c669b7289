import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../theme';
import { Chip } from './Chip';
import type { SelectionProps } from './selection';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** One line that scrolls to the screen's edges, in place of wrapping. The parent must have screen padding. */
  scroll?: boolean;
}

// The width left visible before the selected chip, to show that the row scrolls.
const SCROLL_LEAD = 130;

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xxs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  line: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export function ChipGroup<Value>({ label, options, value, onChange, scroll }: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<typeof value, number>());
  const scrollToChip = (chipValue: typeof value, animated: boolean): void => {
    const offset = chipOffsets.current.get(chipValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_LEAD), animated });
  };
  const selectChip = (chipValue: Value): void => {
    scrollToChip(chipValue, true);
    onChange(chipValue);
  };
  const handleChipLayout = (chipValue: Value, event: LayoutChangeEvent): void => {
    chipOffsets.current.set(chipValue, event.nativeEvent.layout.x);
    if (chipValue === value) {
      scrollToChip(value, false);
    }
  };
  const chips = (
    <View role="radiogroup" aria-label={label} style={scroll ? styles.line : styles.wrapping}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => selectChip(option.value)}
          onLayout={event => handleChipLayout(option.value, event)}
        />
      ))}
    </View>
  );
  if (!scroll) {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToChip(value, false)}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}
