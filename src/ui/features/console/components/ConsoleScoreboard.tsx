import type { ReactElement, ReactNode } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Card, Column } from '../../../shared/components';
import { MatchBackdrop, Scoreboard } from '../../../shared/match';

interface ConsoleScoreboardProps {
  match: Match;
  /** Replaces the line below the score. */
  status?: ReactNode;
  /** Takes a share of the free height. */
  grow?: boolean;
  children?: ReactNode;
}

export function ConsoleScoreboard({ match, status, grow, children }: ConsoleScoreboardProps): ReactElement {
  return (
    <Card gap="md" padding="md" style={grow && { flexGrow: 1 }}>
      <MatchBackdrop match={match} />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Scoreboard match={match} status={status} />
      </Column>
      {children}
    </Card>
  );
}
