import { getElapsedSec } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchWithRecorderClock } from '../../../../data/matches';
import { Column } from '../../../shared/components';
import { MatchClock, MatchStopwatch, useClockValue } from '../../../shared/match';

/** The stopwatch, joined by the viewers' minute once the half has run its length. */
export function RecorderClock(props: { match: Match }): ReactElement {
  const match = useMatchWithRecorderClock(props.match);
  const isAddedTime = useClockValue(
    now => match.status === 'live' && getElapsedSec(match.clockState, now) >= match.halfMinutes * 60,
  );
  return (
    <Column align="center" gap="xxs">
      <MatchStopwatch match={match} />
      {isAddedTime && <MatchClock match={match} compact />}
    </Column>
  );
}
