import { getFormationSlots } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { PITCH_TOKEN_SIZE, PitchSlot } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';

const SLOTS = getFormationSlots('2-3-1');

function SkeletonRow({ height, radius }: { height: number; radius: number }): ReactElement {
  return (
    <Row gap="sm">
      {[0, 1, 2].map(index => (
        <Skeleton key={index} width={76} height={height} radius={radius} />
      ))}
    </Row>
  );
}

export function LineupSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton height={44} radius={RADIUS.control} />
      <SkeletonRow height={38} radius={RADIUS.pill} />
      <Card padding="none" style={{ height: 410 }}>
        {SLOTS.map(slot => (
          <PitchSlot key={slot.slot} slot={slot} slots={SLOTS}>
            <Column align="center" gap="xs">
              <Skeleton width={PITCH_TOKEN_SIZE} height={PITCH_TOKEN_SIZE} radius={RADIUS.pill} />
              <Skeleton width={PITCH_TOKEN_SIZE} height={10} />
            </Column>
          </PitchSlot>
        ))}
      </Card>
      <Skeleton width={110} height={16} />
      <SkeletonRow height={66} radius={RADIUS.control} />
    </Column>
  );
}
