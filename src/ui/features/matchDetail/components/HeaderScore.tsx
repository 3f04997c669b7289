import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { Row, TeamBadge, Text, useIsNarrow } from '../../../shared/components';
import { formatTime } from '../../../shared/i18n';
import { MatchClock, type MatchOverview } from '../../../shared/match';

/** Keeps the score in view once the scoreboard has scrolled away. Screen readers still have the scoreboard. */
export function HeaderScore({ match }: { match: MatchOverview }): ReactElement {
  const isNarrow = useIsNarrow();
  const { score, status } = match;
  return (
    <Row aria-hidden gap="xs">
      <TeamBadge team={match.home} />
      <Text variant="number" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {status === 'scheduled' ? formatTime(match.startsAt) : `${score.home} – ${score.away}`}
      </Text>
      <TeamBadge team={match.away} />
      {isInProgress(status) && !isNarrow && <MatchClock match={match} compact />}
    </Row>
  );
}
