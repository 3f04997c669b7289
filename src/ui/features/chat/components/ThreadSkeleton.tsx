import type { ReactElement } from 'react';
import { Column, Skeleton } from '../../../shared/components';

const BUBBLE_WIDTHS = ['62%', '48%', '70%', '56%'] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Column gap="sm" padding="lg">
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={44} radius={18} />
        </Column>
      ))}
    </Column>
  );
}
