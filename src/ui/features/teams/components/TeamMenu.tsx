import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { ActionSheet, IconButton } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useRemoveMember } from '../hooks/useRemoveMember';
import { InviteSheet } from './InviteSheet';

/** The header button and menu of a team's member. */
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
          ownEntry && {
            label: t('leave.action'),
            icon: 'exit-run',
            destructive: true,
            onPress: () => void removeMember(ownEntry),
          },
        ]}
      />
      <InviteSheet team={team} visible={openSheet === 'invite'} onClose={closeSheet} />
    </>
  );
}
