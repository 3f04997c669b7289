import { hasEnded } from '@rondo/football-rules/match';
import { isStreamActive } from '@rondo/football-rules/stream';
import type { ReactElement } from 'react';
import { useGetYouTubeAccountQuery, type Match } from '../../../../data/api/endpoints.generated';
import { Column, QueryFallback, Skeleton } from '../../../shared/components';
import { RADIUS } from '../../../shared/theme';
import { useOwnStream } from '../hooks/useOwnStream';
import { ConnectView } from './ConnectView';
import { DetailsView } from './DetailsView';
import { GoLivePage } from './GoLivePage';
import { OpenStreamView } from './OpenStreamView';
import { UnavailableView } from './UnavailableView';

export function SetupSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Skeleton height={200} radius={RADIUS.card} />
      <Skeleton height={60} radius={RADIUS.card} />
      <Skeleton height={14} width="20%" />
      <Skeleton height={50} radius={RADIUS.control} />
    </Column>
  );
}

interface SetupViewProps {
  match: Match;
  onOpenCamera: () => Promise<void>;
}

/** Shows the first thing that stands between the user and the camera. */
export function SetupView({ match, onOpenCamera }: SetupViewProps): ReactElement {
  const accountQuery = useGetYouTubeAccountQuery();
  const ownStream = useOwnStream(match);
  const account = accountQuery.data;

  if (match.stream && isStreamActive(match.stream)) {
    return <OpenStreamView match={match} stream={match.stream} onResume={ownStream ? onOpenCamera : undefined} />;
  }
  if (!match.permissions.canStream || hasEnded(match.status)) {
    return <UnavailableView reason={hasEnded(match.status) ? 'ended' : 'forbidden'} />;
  }
  if (!account) {
    return (
      <GoLivePage>
        <QueryFallback query={accountQuery} skeleton={<SetupSkeleton />} />
      </GoLivePage>
    );
  }
  if (!account.isAvailable) {
    return <UnavailableView reason="notConfigured" />;
  }
  return account.channelTitle === null ? (
    <ConnectView match={match} />
  ) : (
    <DetailsView match={match} isEligible={account.problem === null} onOpenCamera={onOpenCamera} />
  );
}
