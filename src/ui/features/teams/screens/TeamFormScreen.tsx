import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteParams } from '../../../shared/navigation';
import { TeamForm } from '../components/TeamForm';
import { TeamLoader } from '../components/TeamLoader';

export function TeamFormScreen(): ReactElement {
  const { t } = useTranslation('teams');
  const teamId = useRouteParams<'TeamForm'>()?.teamId;
  if (teamId === undefined) {
    return <TeamForm />;
  }
  return (
    <TeamLoader teamId={teamId} title={t('editTeam')}>
      {team => <TeamForm team={team} />}
    </TeamLoader>
  );
}
