import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { SPACING, type ColorName } from '../theme';
import { ControlLabel } from './ControlLabel';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  /** The colour of the icon, and of the track when on. */
  color?: ColorName;
  /** Adds the padding of a `ListRow`, for use in a `CardList`. */
  inset?: boolean;
  disabled?: boolean;
}

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

const Track = styled.View<{ $color: ColorName }>`
  width: ${THUMB_SIZE + THUMB_TRAVEL + 4}px;
  padding: 2px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** A labelled switch. The whole row is its touch target. */
export function Toggle(props: ToggleProps): ReactElement {
  const { label, value, onChange, description, icon, color, inset, disabled } = props;
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const thumb = { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, backgroundColor: colors.white };
  return (
    <Pressable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: inset ? SPACING.md : 0 }}
    >
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <ControlLabel label={label} description={description} />
      <Track $color={value ? (color ?? 'primary') : 'borderStrong'}>
        <Animated.View style={[thumb, thumbPosition]} />
      </Track>
    </Pressable>
  );
}
