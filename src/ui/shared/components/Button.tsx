import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { SPACING, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary', border: 'primary' },
  secondary: { background: 'raised', content: 'text', border: 'border' },
  danger: { background: 'live', content: 'white', border: 'live' },
  text: { background: 'transparent', content: 'primary', border: 'transparent' },
  dangerText: { background: 'transparent', content: 'danger', border: 'transparent' },
} satisfies Record<string, Record<string, ColorName>>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shares a row equally with its siblings. */
  flex?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Container = styled(Pressable)<{ $variant: ButtonVariant; $compact: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${({ $compact }) => ($compact ? 44 : 50)}px;
  padding: 4px ${({ $compact }) => ($compact ? 12 : 16)}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].border]};
  background-color: ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].background]};
`;

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact = false, flex, loading, disabled, style } = props;
  const { colors } = useTheme();
  const contentColor = VARIANT_COLORS[variant].content;
  // Buttons that share a narrow row drop their icons, so that their labels stay on one line.
  const hasIconSpace = !useIsNarrow() || !flex;
  return (
    <Container
      role="button"
      label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      $variant={variant}
      $compact={compact}
      style={[flex && { flex: 1, paddingHorizontal: SPACING.sm }, style]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {icon && hasIconSpace && !loading && <Icon name={icon} size={compact ? 18 : 20} color={contentColor} />}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={contentColor} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Container>
  );
}
