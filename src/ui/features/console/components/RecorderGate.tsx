import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchQueue } from '../../../../data/outbox/hooks';
import { Row, Screen, Skeleton, StackHeader } from '../../../shared/components';
import { MatchLoader, ScoreboardSkeleton } from '../../../shared/match';
import { SyncBanner } from '../../../shared/recording';
import { RADIUS } from '../../../shared/theme';
import { OtherRecorder } from './OtherRecorder';
import { ConsoleScoreboard } from './ConsoleScoreboard';

interface RecorderGateProps {
  matchId: string;
  title: string;
  /** Renders the whole screen. */
  children: (match: Match) => ReactElement;
}

const SKELETON = (
  <>
    <ScoreboardSkeleton />
    <Skeleton height={64} radius={RADIUS.card} />
    <Row justify="space-between">
      <Skeleton width="48.5%" height={160} radius={RADIUS.card} />
      <Skeleton width="48.5%" height={160} radius={RADIUS.card} />
    </Row>
  </>
);

/** Renders its children only on the phone that can change the match. Any other phone sees how to take over. */
export function RecorderGate({ matchId, title, children }: RecorderGateProps): ReactElement {
  // New commands would queue behind those that an earlier epoch left, so the user resolves those first.
  const hasRefusedCommands = useMatchQueue(matchId)?.rejection?.error.code === 'NOT_RECORDER';
  return (
    <MatchLoader matchId={matchId} title={title} skeleton={SKELETON}>
      {(match, query) => {
        const { isRecordingDevice, canCorrect } = match.permissions;
        if (isRecordingDevice && !hasRefusedCommands && (canCorrect || !hasEnded(match.status))) {
          return children(match);
        }
        return (
          <Screen scroll header={<StackHeader title={title} />} onRefresh={query.refetch}>
            <ConsoleScoreboard match={match} />
            {query.hasUnsentChanges && <SyncBanner match={match} />}
            <OtherRecorder match={match} allowsChange={!hasRefusedCommands} onRefused={query.refetch} />
          </Screen>
        );
      }}
    </MatchLoader>
  );
}
