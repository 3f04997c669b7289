import { useIsFocused } from '@react-navigation/native';
import type { Side } from '@rondo/football-rules/lineup';
import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useScoreAnnouncement } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { RecorderSheets, useRecorder } from '../../../shared/recording';
import { CorrectionView } from './CorrectionView';
import { LiveView } from './LiveView';
import { ReadyView } from './ReadyView';

/** The recorder's screen before, during and after the match. */
export function Console({ match }: { match: Match }): ReactElement {
  const navigation = useAppNavigation();
  const recorder = useRecorder(match);
  useScoreAnnouncement(match, useIsFocused());

  function openLineup(side: Side): void {
    recorder.eventEditor.close();
    navigation.navigate('Lineup', { matchId: match.id, side });
  }

  const StartedView = hasEnded(match.status) ? CorrectionView : LiveView;
  return (
    <>
      {match.status === 'scheduled' ? <ReadyView recorder={recorder} /> : <StartedView recorder={recorder} />}
      <RecorderSheets
        recorder={recorder}
        onFinished={() => navigation.popTo('FullTime', { matchId: match.id })}
        onOpenLineup={hasEnded(match.status) ? undefined : openLineup}
      />
    </>
  );
}
