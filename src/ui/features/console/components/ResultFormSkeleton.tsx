import { SIDES } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { RADIUS } from '../../../shared/theme';

export function ResultFormSkeleton(): ReactElement {
  return (
    <>
      <Card paddingX="xs" paddingY="lg">
        <Row>
          {SIDES.map(side => (
            <Column key={side} flex align="center" gap="md">
              <Skeleton width={66} height={66} radius={RADIUS.pill} />
              <Skeleton width={92} height={13} />
              <Skeleton width={124} height={44} radius={RADIUS.pill} />
            </Column>
          ))}
        </Row>
      </Card>
      <Skeleton height={44} radius={RADIUS.control} />
      <Skeleton width="80%" height={13} />
    </>
  );
}
