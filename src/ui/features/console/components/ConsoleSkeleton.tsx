import { SIDES } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { Column, Row, Skeleton } from '../../../shared/components';
import { ScoreboardSkeleton } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';

const EVENT_BUTTON_HEIGHTS = [180, 56, 56, 56];

export function ConsoleSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <ScoreboardSkeleton />
      <Skeleton height={62} radius={RADIUS.card} />
      <Row gap="sm">
        {SIDES.map(side => (
          <Column key={side} flex gap="sm">
            {EVENT_BUTTON_HEIGHTS.map((height, index) => (
              <Skeleton key={index} height={height} radius={RADIUS.card} />
            ))}
          </Column>
        ))}
      </Row>
    </Column>
  );
}
