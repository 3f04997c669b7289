import { SIDES } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { ScoreRowSkeleton } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';
import { MIN_HEIGHT_FOR_STACKED_BUTTONS } from './EventButtons';

const CLOCK_BUTTON_COUNT = 3;
const STACKED_BUTTON_COUNT = 3;

/** The shape of `LiveView`, which divides the free height between the scoreboard and the goal buttons. */
export function ConsoleSkeleton(): ReactElement {
  const { height } = useWindowDimensions();
  const secondaryRowCount = height >= MIN_HEIGHT_FOR_STACKED_BUTTONS ? STACKED_BUTTON_COUNT : 1;
  return (
    <Column gap="sm" style={{ flexGrow: 1 }}>
      <Card gap="md" padding="md" style={{ flexGrow: 1 }}>
        <Column justify="center" paddingY="md" style={{ flexGrow: 1 }}>
          <ScoreRowSkeleton />
        </Column>
        <Row gap="sm">
          {Array.from({ length: CLOCK_BUTTON_COUNT }, (_, index) => (
            <Column key={index} flex>
              <Skeleton height={44} radius={RADIUS.control} />
            </Column>
          ))}
        </Row>
      </Card>
      <Skeleton height={62} radius={RADIUS.card} />
      <Row gap="sm" align="stretch" style={{ flexGrow: 2 }}>
        {SIDES.map(side => (
          <Column key={side} flex gap="sm">
            <Skeleton grow height={112} radius={RADIUS.card} />
            {Array.from({ length: secondaryRowCount }, (_, index) => (
              <Skeleton key={index} height={56} radius={RADIUS.card} />
            ))}
          </Column>
        ))}
      </Row>
    </Column>
  );
}
