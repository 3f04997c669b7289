import type { Score } from '@rondo/football-rules/match';
import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Row, Text } from '../components';
import type { TextVariant } from '../theme';

function GoalCount({ count, variant }: { count: number; variant: TextVariant }): ReactElement {
  const scale = useSharedValue(1);
  const previousCount = useRef(count);
  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    if (count !== previousCount.current) {
      scale.set(withSequence(withTiming(1.45, { duration: 160 }), withSpring(1)));
    }
    previousCount.current = count;
  }, [count, scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  return (
    <Animated.View style={animatedStyle}>
      <Text variant={variant} maxFontSizeMultiplier={1.1}>
        {count}
      </Text>
    </Animated.View>
  );
}

interface AnimatedScoreProps {
  score: Score;
  /** The accessible name, such as "Hackney Wick 2, Canal Rovers 1". */
  label: string;
}

export function AnimatedScore({ score, label }: AnimatedScoreProps): ReactElement {
  const variant = Math.max(score.home, score.away) >= 10 ? 'numberLarge' : 'score';
  return (
    <Row role="img" accessible aria-label={label} gap="sm">
      <GoalCount count={score.home} variant={variant} />
      <Text variant={variant} maxFontSizeMultiplier={1.1}>
        –
      </Text>
      <GoalCount count={score.away} variant={variant} />
    </Row>
  );
}
