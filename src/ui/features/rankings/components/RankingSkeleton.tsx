import type { ReactElement } from 'react';
import { Column, ListSkeleton, Row, Skeleton } from '../../../shared/components';
import { RADIUS } from '../../../shared/theme';
import { PODIUM_STEPS } from './Podium';

export function RankingSkeleton({ hasPodium }: { hasPodium: boolean }): ReactElement {
  return (
    <>
      {hasPodium && (
        <Row align="flex-end" style={{ height: 184 }}>
          {PODIUM_STEPS.map(({ rank, avatarSize }) => (
            <Column key={rank} flex align="center" gap="sm">
              <Skeleton width={avatarSize + 10} height={avatarSize + 10} radius={RADIUS.pill} />
              <Skeleton width="70%" height={13} />
              <Skeleton width={44} height={18} />
            </Column>
          ))}
        </Row>
      )}
      <ListSkeleton rowCount={8} />
    </>
  );
}
