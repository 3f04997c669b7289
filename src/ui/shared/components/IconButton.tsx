import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `outlined` is the circle of tab headers; `plain` suits stack headers and rows. */
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  unreadCount?: number;
  disabled?: boolean;
}

const VARIANT_COLORS = {
  plain: { background: 'transparent', border: 'transparent', icon: 'text' },
  outlined: { background: 'surface', border: 'border', icon: 'text' },
  filled: { background: 'primary', border: 'primary', icon: 'onPrimary' },
} as const;

const Circle = styled(Pressable)<{ $variant: keyof typeof VARIANT_COLORS }>`
  align-items: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  border-width: 1px;
  border-color: ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].border]};
  background-color: ${({ theme, $variant }) => theme.colors[VARIANT_COLORS[$variant].background]};
`;

const Corner = styled.View`
  position: absolute;
  top: -3px;
  right: -3px;
`;

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', color, unreadCount = 0, disabled } = props;
  const { t } = useTranslation();
  return (
    <Circle
      role="button"
      label={unreadCount > 0 ? t('unreadLabel', { label, count: unreadCount }) : label}
      onPress={() => onPress()}
      disabled={disabled}
      $variant={variant}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color ?? VARIANT_COLORS[variant].icon} />
      {unreadCount > 0 && (
        <Corner>
          <CountBadge count={unreadCount} />
        </Corner>
      )}
    </Circle>
  );
}
