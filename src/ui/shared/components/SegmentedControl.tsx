import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { OptionLabel } from './OptionLabel';
import { Pressable } from './Pressable';
import type { SelectionProps } from './selection';

const Track = styled.View`
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.surface : theme.colors.border)};
`;

const Thumb = styled.View<{ $selected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  margin: 3px;
  padding: 0 4px;
  border-radius: 9px;
  background-color: ${({ theme: { colors, isDark }, $selected }) => {
    const selectedColor = isDark ? colors.raised : colors.surface;
    return $selected ? selectedColor : colors.transparent;
  }};
`;

export function SegmentedControl<Value>({ label, options, value, onChange }: SelectionProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1 }}
          >
            <Thumb $selected={isSelected}>
              <OptionLabel label={option.label} isSelected={isSelected} />
            </Thumb>
          </Pressable>
        );
      })}
    </Track>
  );
}
