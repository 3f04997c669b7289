import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { MatchSummary } from '../../../../data/api/endpoints.generated';
import { useLiveMatchSummary } from '../../../../data/matches';
import { GroupedRow, SectionHeader } from '../../../shared/components';
import { MatchRow } from '../../../shared/match';

function LiveMatchRow({ summary, onOutdated }: { summary: MatchSummary; onOutdated: () => unknown }): ReactElement {
  return <MatchRow match={useLiveMatchSummary(summary, onOutdated)} />;
}

interface MatchListItemProps {
  matches: readonly MatchSummary[];
  index: number;
  /** Consecutive matches with the same heading share a card. */
  getHeading: (match: MatchSummary) => string;
  showDate: boolean;
  onOutdated: () => unknown;
}

export function MatchListItem({
  matches,
  index,
  getHeading,
  showDate,
  onOutdated,
}: MatchListItemProps): ReactElement | null {
  const match = matches[index];
  if (!match) {
    return null;
  }
  const heading = getHeading(match);
  const isInSameGroup = (other: MatchSummary | undefined): boolean =>
    other !== undefined && getHeading(other) === heading;
  const isFirst = !isInSameGroup(matches[index - 1]);
  return (
    <>
      {isFirst && <SectionHeader title={heading} />}
      <GroupedRow isFirst={isFirst} isLast={!isInSameGroup(matches[index + 1])}>
        {isInProgress(match.status) ? (
          <LiveMatchRow summary={match} onOutdated={onOutdated} />
        ) : (
          <MatchRow match={match} showDate={showDate} showYear={false} />
        )}
      </GroupedRow>
    </>
  );
}
