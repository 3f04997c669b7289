import { RANKING_SCOPES } from '@rondo/football-rules/ranking';
import type { ReactElement } from 'react';
import { Column, Row, Skeleton } from '../../../shared/components';
import { MatchListSkeleton } from '../../../shared/match';
import { RADIUS } from '../../../shared/theme';
import { PROFILE_TABS } from '../hooks/useProfile';
import { HERO_AVATAR_SIZE } from './ProfileHero';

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
      <Row justify="space-around" paddingY="xl">
        {RANKING_SCOPES.map(scope => (
          <Skeleton key={scope} width={52} height={44} />
        ))}
      </Row>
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
      <Skeleton height={210} radius={RADIUS.card} />
      <Skeleton height={76} radius={RADIUS.card} />
      <Skeleton height={140} radius={RADIUS.card} />
    </>
  );
}
