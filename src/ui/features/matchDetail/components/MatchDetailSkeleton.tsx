import type { ReactElement } from 'react';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { ScoreRowSkeleton } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';

const TAB_COUNT = 4;
const TIMELINE_ROW_COUNT = 5;

function TimelineRowSkeleton({ isHome }: { isHome: boolean }): ReactElement {
  return (
    <Row gap="lg" paddingY="md" style={{ flexDirection: isHome ? 'row' : 'row-reverse' }}>
      <Skeleton width={28} height={14} />
      <Skeleton width={22} height={22} radius={RADIUS.pill} />
      <Column gap="sm" align={isHome ? 'flex-start' : 'flex-end'}>
        <Skeleton width={120} height={13} />
        <Skeleton width={72} height={10} />
      </Column>
    </Row>
  );
}

export function MatchDetailSkeleton(): ReactElement {
  return (
    <>
      <ScoreRowSkeleton />
      <Skeleton height={44} radius={RADIUS.control} />
      <Row justify="space-around" paddingY="sm">
        {Array.from({ length: TAB_COUNT }, (_, index) => (
          <Skeleton key={index} width={56} height={14} />
        ))}
      </Row>
      <Card paddingX="md" paddingY="sm">
        {Array.from({ length: TIMELINE_ROW_COUNT }, (_, index) => (
          <TimelineRowSkeleton key={index} isHome={index % 2 === 0} />
        ))}
      </Card>
    </>
  );
}
