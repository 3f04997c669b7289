import type { ReactElement } from 'react';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { MatchListSkeleton } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';
import { PROFILE_TABS } from '../hooks/useProfile';
import { HERO_AVATAR_SIZE } from './ProfileHero';

const STAT_TILE_COUNT = 4;

function StatRowSkeleton(): ReactElement {
  return (
    <Row justify="space-around">
      {Array.from({ length: STAT_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width={52} height={44} />
      ))}
    </Row>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <Row gap="md">
        <Skeleton width={HERO_AVATAR_SIZE} height={HERO_AVATAR_SIZE} radius={RADIUS.pill} />
        <Column flex gap="sm">
          <Skeleton width="70%" height={20} />
          <Skeleton width="50%" height={12} />
        </Column>
        <Skeleton width={68} height={36} />
      </Row>
      <Column paddingY="xl">
        <StatRowSkeleton />
      </Column>
      <Row justify="space-around" paddingY="sm">
        {PROFILE_TABS.map(tab => (
          <Skeleton key={tab} width={64} height={14} />
        ))}
      </Row>
      <MatchListSkeleton />
    </>
  );
}

export function InsightsSkeleton(): ReactElement {
  return (
    <>
      <Card gap="lg">
        <Skeleton width={64} height={16} />
        <Skeleton height={140} />
      </Card>
      <Card gap="xl">
        <StatRowSkeleton />
        <StatRowSkeleton />
      </Card>
    </>
  );
}
