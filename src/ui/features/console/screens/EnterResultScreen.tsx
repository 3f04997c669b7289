import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../../shared/navigation';
import { RecorderGate } from '../components/RecorderGate';
import { ResultForm } from '../components/ResultForm';
import { ResultFormSkeleton } from '../components/ResultFormSkeleton';

export function EnterResultScreen(): ReactElement {
  const { t } = useTranslation('liveConsole');
  const { matchId } = useRouteParams<'EnterResult'>();
  return (
    <RecorderGate matchId={matchId} title={t('result.title')} skeleton={<ResultFormSkeleton />}>
      {match => <ResultForm match={match} />}
    </RecorderGate>
  );
}
