import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Pressable, Row, Text, type SelectionProps } from '../../components';
import { EventIcon, type EventKind } from '../../match';

const Option = styled(Pressable)<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  gap: 4px;
  min-height: 72px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.raised)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primarySoft : theme.colors.raised)};
`;

/** Large buttons with the timeline's icons, for a card's colour and a penalty's result. */
export function KindOptions<Kind extends EventKind>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Kind>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm">
      {options.map(option => (
        <Option
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          $isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <EventIcon kind={option.value} size={26} />
          <Text variant="label">{option.label}</Text>
        </Option>
      ))}
    </Row>
  );
}
