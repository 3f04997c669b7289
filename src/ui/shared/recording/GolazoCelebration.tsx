import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { Icon, Text } from '../components';
import { applyAlpha } from '../theme';

const DURATION_MS = 1400;
const STAR_COUNT = 10;
const STAR_TRAVEL = 210;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  star: { position: 'absolute' },
  word: { fontSize: 72, lineHeight: 80, textTransform: 'uppercase' },
});

function Star({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const { medal } = useTheme();
  const angle = (index / STAR_COUNT) * 2 * Math.PI;
  const position = useAnimatedStyle(() => {
    const distance = STAR_TRAVEL * Math.sqrt(progress.value);
    return { transform: [{ translateX: distance * Math.cos(angle) }, { translateY: distance * Math.sin(angle) }] };
  });
  return (
    <Animated.View style={[styles.star, position]}>
      <Icon name="star-four-points" size={index % 2 === 0 ? 30 : 18} tint={medal.gold} />
    </Animated.View>
  );
}

function Burst(): ReactElement {
  const { t } = useTranslation('recording');
  const { colors, medal } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const fade = useAnimatedStyle(() => ({ opacity: interpolate(progress.value, [0, 0.05, 0.85, 1], [0, 1, 1, 0]) }));
  const zoom = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.value, [0, 0.15, 1], [0.4, 1, 1.1]) }, { rotate: '-6deg' }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.overlay, { backgroundColor: applyAlpha(colors.black, 0.88) }, fade]}>
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        <Star key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={zoom}>
        <Text variant="score" tint={medal.gold} style={styles.word}>
          {t('golazo')}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/** Plays once when it mounts, above any open sheet, and never takes a touch. */
export function GolazoCelebration(): ReactElement | null {
  const isReducedMotion = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isReducedMotion);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsPlaying(false), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isPlaying ? (
    <Portal>
      <Burst />
    </Portal>
  ) : null;
}
