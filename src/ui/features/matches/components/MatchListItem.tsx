import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { MatchSummary } from '../../../../data/api/endpoints.generated';
import { useLiveMatchSummary } from '../../../../data/matches';
import { GroupedRow, SectionHeader } from '../../../shared/components';
import { formatDateKey, formatRelativeDay } from '../../../shared/i18n';
import { MatchRow } from '../../../shared/match';

function LiveMatchRow({ summary, onOutdated }: { summary: MatchSummary; onOutdated: () => unknown }): ReactElement {
  return <MatchRow match={useLiveMatchSummary(summary, onOutdated)} />;
}

function isSameDay(match: MatchSummary, other: MatchSummary | undefined): boolean {
  return other !== undefined && formatDateKey(match.scheduledAt) === formatDateKey(other.scheduledAt);
}

interface MatchListItemProps {
  match: MatchSummary;
  previousMatch: MatchSummary | undefined;
  nextMatch: MatchSummary | undefined;
  now: number;
  onOutdated: () => unknown;
}

/** Consecutive matches of one day share a heading and a card. */
export function MatchListItem({ match, previousMatch, nextMatch, now, onOutdated }: MatchListItemProps): ReactElement {
  const isFirst = !isSameDay(match, previousMatch);
  return (
    <>
      {isFirst && <SectionHeader title={formatRelativeDay(match.scheduledAt, now)} />}
      <GroupedRow isFirst={isFirst} isLast={!isSameDay(match, nextMatch)}>
        {isInProgress(match.status) ? (
          <LiveMatchRow summary={match} onOutdated={onOutdated} />
        ) : (
          <MatchRow match={match} />
        )}
      </GroupedRow>
    </>
  );
}
