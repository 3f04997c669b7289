import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { OptionLabel } from './OptionLabel';
import { Pressable } from './Pressable';
import type { SelectionProps } from './selection';

const Bar = styled.View`
  flex-direction: row;
  flex-grow: 1;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const Underline = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  height: 3px;
  border-top-left-radius: 3px;
  border-top-right-radius: 3px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tab: { flexGrow: 1, minHeight: 46, paddingHorizontal: 8 },
});

/** Underlined tabs within a screen. They share its width, and scroll when they do not fit. */
export function TabBar<Value>({ label, options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Bar role="tablist" aria-label={label}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <OptionLabel label={option.label} isSelected={isSelected} />
              {isSelected && <Underline />}
            </Pressable>
          );
        })}
      </Bar>
    </ScrollView>
  );
}
