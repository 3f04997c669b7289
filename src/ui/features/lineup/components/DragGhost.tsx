import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PITCH_TOKEN_SIZE } from '../../../shared/match';
import type { Point } from '../model/dropTarget';

const GHOST_WIDTH = 100;

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    top: -PITCH_TOKEN_SIZE / 2,
    left: -GHOST_WIDTH / 2,
    width: GHOST_WIDTH,
    pointerEvents: 'none',
  },
});

interface DragGhostProps {
  pointer: SharedValue<Point>;
  /** The parent's position in the window. */
  origin: Point;
  children: ReactNode;
}

/** The enlarged copy of a player that follows the finger. */
export function DragGhost({ pointer, origin, children }: DragGhostProps): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.value.x - origin.x },
      { translateY: pointer.value.y - origin.y },
      { scale: 1.25 },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.ghost, position]}>
      {children}
    </Animated.View>
  );
}
