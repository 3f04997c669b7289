import { lazy, Suspense, type ReactElement } from 'react';
import type { MonthCalendarProps } from './MonthCalendar';
import { Skeleton } from './Skeleton';

const MonthCalendar = lazy(() => import('./MonthCalendar'));

export function LazyCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <Suspense fallback={<Skeleton height={332} radius={12} />}>
      <MonthCalendar {...props} />
    </Suspense>
  );
}
