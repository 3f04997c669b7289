import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { RADIUS } from '../theme';
import { CardList } from './Card';
import { Column, Row } from './Layout';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  /** Takes the free height of the parent, with `height` as the minimum. */
  grow?: boolean;
}

export function Skeleton({ height, width = '100%', radius = RADIUS.small, grow }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const shape = { width, height, borderRadius: radius, backgroundColor: colors.skeleton };
  return <Animated.View style={[shape, grow && { flexGrow: 1 }, pulse]} />;
}

/** The shape of a `CardList` of rows with an avatar and two lines. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" padding="md">
          <Skeleton width={40} height={40} radius={RADIUS.pill} />
          <Column flex gap="sm">
            <Skeleton width={index % 2 === 0 ? '55%' : '70%'} height={13} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </CardList>
  );
}
