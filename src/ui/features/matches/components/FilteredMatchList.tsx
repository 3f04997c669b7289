import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchSummary } from '../../../../data/api/endpoints.generated';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { useMatchesWithLocalChanges } from '../../../../data/matches';
import { matchList } from '../../../../data/matchLists/matchList';
import { Column, EmptyState, PagedList, Skeleton, useCurrentTime } from '../../../shared/components';
import { formatDate, formatMonthYear, formatRelativeDay } from '../../../shared/i18n';
import { MatchListSkeleton, useFocusedPolling } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { getListArgs, isMatchIncluded, type MatchFilter } from '../model/matchFilter';
import { MatchListItem } from './MatchListItem';

const EMPTY_ILLUSTRATIONS = {
  history: 'pitch',
  upcoming: 'calendar-plus',
  live: 'whistle',
  day: 'calendar-blank',
} as const;

function EmptyMatchList({ filter }: { filter: MatchFilter }): ReactElement {
  const { t } = useTranslation('matches');
  const navigation = useAppNavigation();
  const kind = filter instanceof Date ? 'day' : filter;
  const day = filter instanceof Date ? filter.toISOString() : undefined;
  return (
    <EmptyState
      illustration={EMPTY_ILLUSTRATIONS[kind]}
      title={t(`empty.${kind}.title`)}
      message={
        filter instanceof Date ? t('empty.day.message', { date: formatDate(filter) }) : t(`empty.${filter}.message`)
      }
      action={{ label: t('createMatch'), icon: 'plus', onPress: () => navigation.navigate('MatchForm', { day }) }}
    />
  );
}

export function FilteredMatchList({ filter }: { filter: MatchFilter }): ReactElement {
  const now = useCurrentTime();
  const args = getListArgs(filter);
  const list = matchList.useList(args);
  const queueRefetch = useQueuedRefetch(list);
  const isIncluded = useCallback((match: MatchSummary) => isMatchIncluded(filter, match), [filter]);
  const matches = useMatchesWithLocalChanges(list.items, {
    fetchedAt: list.fulfilledTimeStamp,
    order: args.order,
    isIncluded,
  });
  const isHistory = filter === 'history';
  // A refetch requests every loaded page, which for the history can be many.
  useFocusedPolling(list.refetch, !isHistory);
  const listRef = useRef<FlashListRef<MatchSummary>>(null);
  useScrollToTop(listRef);

  const getHeading = ({ startsAt }: MatchSummary): string =>
    isHistory ? formatMonthYear(startsAt) : formatRelativeDay(startsAt, now);
  return (
    <PagedList
      ref={listRef}
      query={{ ...list, data: list.data ?? matches[0] }}
      items={matches}
      getKey={match => match.id}
      renderItem={(_, index) => (
        <MatchListItem
          matches={matches}
          index={index}
          getHeading={getHeading}
          showDate={isHistory}
          onOutdated={queueRefetch}
        />
      )}
      skeleton={
        <Column gap="md" paddingY="md">
          <Skeleton width={110} height={16} />
          <MatchListSkeleton rowCount={6} />
        </Column>
      }
      empty={<EmptyMatchList filter={filter} />}
    />
  );
}
