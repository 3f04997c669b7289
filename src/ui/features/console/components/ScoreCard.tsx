import type { ReactElement, ReactNode } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Card } from '../../../shared/components';
import { MatchBackdrop, Scoreboard } from '../../../shared/match';

interface ScoreCardProps {
  match: Match;
  /** Replaces the line below the score. */
  status?: ReactNode;
  children?: ReactNode;
}

export function ScoreCard({ match, status, children }: ScoreCardProps): ReactElement {
  return (
    <Card gap="md" padding="md">
      <MatchBackdrop match={match} />
      <Scoreboard match={match} status={status} badgeSize={52} />
      {children}
    </Card>
  );
}
