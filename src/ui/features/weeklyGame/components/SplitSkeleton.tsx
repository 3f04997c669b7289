import { SIDES } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { Card, Column, Row, Skeleton } from '../../../shared/components';
import { RADIUS } from '../../../shared/theme';

const PLAYER_NAME_WIDTHS = ['80%', '60%', '90%', '70%', '55%'] as const;

export function SplitSkeleton(): ReactElement {
  return (
    <>
      <Card gap="lg">
        <Row>
          {SIDES.map(side => (
            <Column key={side} flex align="center" gap="md">
              <Skeleton width={44} height={48} radius={RADIUS.control} />
              <Skeleton width="50%" height={14} />
              <Skeleton width={64} height={44} />
            </Column>
          ))}
        </Row>
        <Column align="center">
          <Skeleton width={116} height={22} radius={RADIUS.pill} />
        </Column>
        <Column gap="sm">
          <Row justify="space-between">
            <Skeleton width={56} height={34} />
            <Skeleton width={56} height={34} />
          </Row>
          <Skeleton height={10} />
        </Column>
      </Card>
      <Row gap="sm">
        {SIDES.map(side => (
          <Card key={side} flex gap="md" padding="md">
            {PLAYER_NAME_WIDTHS.map(width => (
              <Row key={width} gap="sm">
                <Skeleton width={32} height={32} radius={RADIUS.pill} />
                <Column flex>
                  <Skeleton width={width} height={13} />
                </Column>
              </Row>
            ))}
          </Card>
        ))}
      </Row>
    </>
  );
}
