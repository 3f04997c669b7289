import type { Side } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Column } from '../../../shared/components';
import { LastUpdateNotice, MatchBackdrop, Scoreboard, Scorers, ViewerCount } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { StreamStatus } from '../../../shared/stream';
import { MatchActionButtons } from './MatchActionButtons';

export function MatchHero({ match }: { match: Match }): ReactElement {
  const navigation = useAppNavigation();
  const createTeamHandler = (side: Side): (() => void) | undefined => {
    const { teamId } = match[side];
    return teamId === null ? undefined : () => navigation.push('TeamDetail', { teamId });
  };
  return (
    <Column gap="md" paddingX="lg" paddingY="sm">
      <MatchBackdrop match={match} />
      <Scoreboard
        match={match}
        badgeSize={68}
        onTeamPress={{ home: createTeamHandler('home'), away: createTeamHandler('away') }}
      />
      <Scorers match={match} />
      <LastUpdateNotice match={match} />
      {isInProgress(match.status) && match.viewerCount > 0 && match.stream?.status !== 'live' && (
        <Column align="center">
          <ViewerCount count={match.viewerCount} showUnit />
        </Column>
      )}
      <StreamStatus match={match} />
      <MatchActionButtons match={match} />
    </Column>
  );
}
