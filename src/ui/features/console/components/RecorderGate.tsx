import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchQueue } from '../../../../data/outbox/hooks';
import { Screen, StackHeader } from '../../../shared/components';
import { MatchLoader } from '../../../shared/match';
import { SyncBanner } from '../../../shared/recording';
import { OtherRecorder } from './OtherRecorder';
import { ConsoleScoreboard } from './ConsoleScoreboard';

interface RecorderGateProps {
  matchId: string;
  title: string;
  skeleton: ReactElement;
  /** Renders the whole screen. */
  children: (match: Match) => ReactElement;
}

/** Renders its children only on the phone that can change the match. Any other phone sees how to take over. */
export function RecorderGate({ matchId, title, skeleton, children }: RecorderGateProps): ReactElement {
  const { t } = useTranslation('liveConsole');
  // New commands would queue behind those that an earlier epoch left, so the user resolves those first.
  const hasRefusedCommands = useMatchQueue(matchId)?.rejection?.error.code === 'NOT_RECORDER';
  return (
    <MatchLoader matchId={matchId} title={title} skeleton={skeleton}>
      {(match, query) => {
        const { isRecordingDevice, canCorrect } = match.permissions;
        if (isRecordingDevice && !hasRefusedCommands && (canCorrect || !hasEnded(match.status))) {
          return children(match);
        }
        return (
          <Screen
            scroll
            header={<StackHeader title={hasEnded(match.status) ? t('correct.title') : title} />}
            onRefresh={query.refetch}
          >
            <ConsoleScoreboard match={match} />
            {query.hasUnsentChanges && <SyncBanner match={match} />}
            <OtherRecorder match={match} allowsChange={!hasRefusedCommands} onRefused={query.refetch} />
          </Screen>
        );
      }}
    </MatchLoader>
  );
}
