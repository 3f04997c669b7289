import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { ActionSheet, IconButton } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useReportAction } from '../../../shared/safety/useReportAction';
import { useRemoveMember } from '../hooks/useRemoveMember';
import { InviteLinkSheet } from './InviteLinkSheet';

export function TeamMenu({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const navigation = useAppNavigation();
  const { id: userId } = useCurrentUser();
  const removeMember = useRemoveMember(team);
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const ownEntry = team.members.find(member => member.userId === userId);
  const isCaptain = team.viewerRole === 'captain';
  const teamId = team.id;
  const { reportAction, reportSheet } = useReportAction('team', teamId);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common:more')} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={team.name}
        actions={[
          isCaptain && {
            label: t('editTeam'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('TeamForm', { teamId }),
          },
          isCaptain && {
            label: t('manageRoster'),
            icon: 'account-group-outline',
            onPress: () => navigation.navigate('TeamRoster', { teamId }),
          },
          isCaptain && { label: t('invite.title'), icon: 'link-variant', onPress: () => setOpenSheet('invite') },
          !isCaptain && reportAction,
          ownEntry && {
            label: t('leave.action'),
            icon: 'exit-run',
            destructive: true,
            onPress: () => void removeMember(ownEntry),
          },
        ]}
      />
      <InviteLinkSheet team={team} visible={openSheet === 'invite'} onClose={closeSheet} />
      {reportSheet}
    </>
  );
}
