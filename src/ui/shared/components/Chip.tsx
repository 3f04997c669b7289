import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** `checkbox` for an independent option, `radio` inside a group, `button` for an action. */
  role?: 'checkbox' | 'radio' | 'button';
}

const Pill = styled.View<{ $selected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 15px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  border-width: 1px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : theme.colors.borderStrong)};
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.primarySoft : theme.colors.transparent)};
`;

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, selected = false, icon, role = 'checkbox', ...pressableProps } = props;
  const color = selected ? 'onPrimarySoft' : 'text';
  return (
    <Pressable
      {...pressableProps}
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={{ maxWidth: 280 }}
    >
      <Pill $selected={selected}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Pill>
    </Pressable>
  );
}
