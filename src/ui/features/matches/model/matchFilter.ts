import { hasEnded, isInProgress } from '@rondo/football-rules/match';
import type { ListMatchesApiArg, MatchSummary } from '../../../../data/api/endpoints.generated';
import { formatDateKey, getStartOfDay } from '../../../shared/i18n';

export const LIST_FILTERS = ['history', 'upcoming', 'live'] as const;
export type ListFilter = (typeof LIST_FILTERS)[number];

/** A named list, or local midnight of one day. */
export type MatchFilter = ListFilter | Date;

const LIST_ARGS = {
  history: { scope: 'mine', phase: 'ended', order: 'desc' },
  upcoming: { scope: 'circle', phase: 'upcoming', order: 'asc' },
  live: { scope: 'allLive', order: 'desc' },
} as const;

export function getListArgs(filter: MatchFilter): ListMatchesApiArg & { order: 'asc' | 'desc' } {
  return filter instanceof Date
    ? { scope: 'circle', from: filter.toISOString(), to: getStartOfDay(filter, 1).toISOString(), order: 'asc' }
    : LIST_ARGS[filter];
}

/** Applies the filter on the phone, to a match that the server's list cannot reflect yet. */
export function isMatchIncluded(filter: MatchFilter, { status, startsAt }: MatchSummary): boolean {
  switch (filter) {
    case 'history':
      return hasEnded(status);
    case 'upcoming':
      return status === 'scheduled';
    case 'live':
      return isInProgress(status);
    default:
      return formatDateKey(startsAt) === formatDateKey(filter);
  }
}
