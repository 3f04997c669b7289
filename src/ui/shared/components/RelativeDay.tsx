import type { ReactElement } from 'react';
import { formatRelativeDay, type DateInput } from '../i18n';
import { useCurrentTime } from './useCurrentTime';

/** The text of `formatRelativeDay`, for use inside a `Text`. It updates at midnight without rendering its parent. */
export function RelativeDay({ date }: { date: DateInput }): ReactElement {
  return <>{formatRelativeDay(date, useCurrentTime())}</>;
}
