import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Row, Skeleton } from '../components';
import { RADIUS } from '../theme';

/** The shape of a `Scoreboard`. */
export function ScoreRowSkeleton(): ReactElement {
  const team = (
    <Column flex align="center" gap="md">
      <Skeleton width={58} height={58} radius={RADIUS.pill} />
      <Skeleton width={76} height={12} />
    </Column>
  );
  return (
    <Row gap="xs">
      {team}
      <Skeleton width={80} height={44} />
      {team}
    </Row>
  );
}

/** The shape of a card with a `Scoreboard`, and with `children` below it. */
export function ScoreboardSkeleton({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Card gap="xl" padding="md">
      <ScoreRowSkeleton />
      {children}
    </Card>
  );
}
