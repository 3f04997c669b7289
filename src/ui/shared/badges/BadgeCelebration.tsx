import type { BadgeKind } from '@rondo/football-rules/badge';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { Card, Column, IconButton, Row, Text, useAnnouncement } from '../components';
import { mixColors } from '../theme';
import { BadgeArtwork } from './BadgeArtwork';
import { formatBadgeAchievement, formatBadgeName } from './badgeText';

const ARTWORK_SIZE = 68;
const PARTICLE_COUNT = 14;
const BURST_DURATION_MS = 1100;

function Particle({ index, color, burst }: { index: number; color: string; burst: SharedValue<number> }): ReactElement {
  const angleDegrees = (index * 360) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 70 : 50;
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - burst.value ** 3,
    transform: [{ rotate: `${angleDegrees}deg` }, { translateY: -distance * burst.value }],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', width: 4, height: 10, borderRadius: 2, backgroundColor: color }, motion]}
    />
  );
}

interface BadgeCelebrationProps {
  kind: BadgeKind;
  onDismiss?: () => void;
}

/** Announces a new badge. Reanimated skips the animation when the system asks for reduced motion. */
export function BadgeCelebration({ kind, onDismiss }: BadgeCelebrationProps): ReactElement {
  const { t } = useTranslation('profile');
  const { haptics } = useDeviceServices();
  const { badgeGradients, colors } = useTheme();
  const [lightColor, darkColor] = badgeGradients[kind];
  const scale = useSharedValue(0.3);
  const burst = useSharedValue(0);
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const name = formatBadgeName(kind);
  useAnnouncement(`${t('badges.celebration')}: ${name}`);

  useEffect(() => {
    scale.set(withSpring(1, { dampingRatio: 0.45 }));
    burst.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    haptics.trigger('success');
  }, [scale, burst, haptics]);

  return (
    <Card padding="md" style={{ borderColor: lightColor, backgroundColor: mixColors(colors.surface, lightColor, 0.1) }}>
      <Row gap="md">
        <Column align="center" justify="center">
          {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
            <Particle key={index} index={index} color={index % 2 === 0 ? lightColor : darkColor} burst={burst} />
          ))}
          <Animated.View style={entrance}>
            <BadgeArtwork kind={kind} size={ARTWORK_SIZE} />
          </Animated.View>
        </Column>
        <Column role="status" accessible flex>
          <Text variant="captionStrong" color="textSecondary">
            {t('badges.celebration')}
          </Text>
          <Text variant="heading">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatBadgeAchievement(kind)}
          </Text>
        </Column>
        {onDismiss && <IconButton icon="close" label={t('badges.dismiss', { name })} onPress={onDismiss} />}
      </Row>
    </Card>
  );
}
