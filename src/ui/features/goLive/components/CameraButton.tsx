import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Pressable, Text, type IconName } from '../../../shared/components';
import { applyAlpha, darkTheme, getReadableTextColor, RADIUS } from '../../../shared/theme';

const { colors } = darkTheme;
const BUTTON_SIZE = 48;
export const STOP_BUTTON_SIZE = 64;

const GLASS_STYLE = {
  backgroundColor: applyAlpha(colors.background, 0.85),
  borderColor: applyAlpha(colors.white, 0.18),
  borderWidth: 1,
  borderRadius: RADIUS.pill,
};

interface CameraButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
  /** A team's colour and short name. */
  team?: { color: string; shortName: string };
  disabled?: boolean;
}

export function CameraButton({ icon, label, onPress, isOn, team, disabled }: CameraButtonProps): ReactElement {
  const fill = isOn ? colors.white : team?.color;
  const tint = fill ? getReadableTextColor(fill) : colors.white;
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        GLASS_STYLE,
        { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center' },
        !!fill && { backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={team ? 20 : 24} tint={tint} />
      {team && (
        <Text variant="numberSmall" tint={tint} allowFontScaling={false} style={{ fontSize: 13, lineHeight: 14 }}>
          {team.shortName}
        </Text>
      )}
    </Pressable>
  );
}

export function StopButton({ label, onPress }: Pick<CameraButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Pressable
      role="button"
      label={label}
      onPress={() => onPress()}
      style={{
        width: STOP_BUTTON_SIZE,
        height: STOP_BUTTON_SIZE,
        alignItems: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 4,
        borderColor: colors.white,
        backgroundColor: colors.live,
      }}
    >
      <View style={{ width: 18, height: 18, borderRadius: 3, backgroundColor: colors.white }} />
    </Pressable>
  );
}
