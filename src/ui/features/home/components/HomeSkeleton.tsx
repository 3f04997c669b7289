import type { ReactElement } from 'react';
import { Column, Skeleton } from '../../../shared/components';
import { MatchListSkeleton, ScoreboardSkeleton } from '../../../shared/match';

export function HomeSkeleton(): ReactElement {
  return (
    <Column gap="lg" paddingY="xs">
      <Skeleton width={90} height={16} />
      <ScoreboardSkeleton />
      <Skeleton width={110} height={16} />
      <MatchListSkeleton rowCount={2} />
      <Skeleton width={80} height={16} />
      <MatchListSkeleton rowCount={3} />
    </Column>
  );
}
