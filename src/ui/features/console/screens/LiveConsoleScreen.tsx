import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../../shared/navigation';
import { Console } from '../components/Console';
import { ConsoleSkeleton } from '../components/ConsoleSkeleton';
import { RecorderGate } from '../components/RecorderGate';

export function LiveConsoleScreen(): ReactElement {
  const { t } = useTranslation('liveConsole');
  const { matchId } = useRouteParams<'LiveConsole'>();
  return (
    <RecorderGate matchId={matchId} title={t('title')} skeleton={<ConsoleSkeleton />}>
      {match => <Console match={match} />}
    </RecorderGate>
  );
}
