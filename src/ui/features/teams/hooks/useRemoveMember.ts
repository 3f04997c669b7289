import { useTranslation } from 'react-i18next';
import { useRemoveTeamMemberMutation, type Team, type TeamMember } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import { useConfirm, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

type LeaveMessageKey = 'leave.message' | 'leave.ownerMessage' | 'leave.lastPlayerMessage';

function getLeaveMessageKey(team: Team, userId: string): LeaveMessageKey {
  if (team.ownerId !== userId) {
    return 'leave.message';
  }
  const hasOtherPlayers = team.members.some(member => member.userId !== null && member.userId !== userId);
  return hasOtherPlayers ? 'leave.ownerMessage' : 'leave.lastPlayerMessage';
}

/** Returns a function that asks for confirmation and removes a member. For the user's own entry, it leaves the team. */
export function useRemoveMember(team: Team): (member: TeamMember) => Promise<void> {
  const { t } = useTranslation(['teams', 'common']);
  const { id: userId } = useCurrentUser();
  const confirm = useConfirm();
  const showToast = useToast();
  const storeTeam = useStoreTeam();
  const [removeMember] = useRemoveTeamMemberMutation();

  return async member => {
    const isLeaving = member.userId === userId;
    const names = { name: member.name, teamName: team.name };
    const question = isLeaving
      ? {
          title: t('leave.title', names),
          message: t(getLeaveMessageKey(team, userId)),
          confirmLabel: t('leave.action'),
        }
      : { title: t('roster.removeTitle', names), message: t('roster.removeMessage'), confirmLabel: t('common:remove') };
    if (!(await confirm({ ...question, destructive: true }))) {
      return;
    }
    const { data: updatedTeam, error } = await removeMember({ id: team.id, memberId: member.id });
    if (updatedTeam) {
      storeTeam(updatedTeam);
      showToast(t(isLeaving ? 'leave.done' : 'roster.removed', names), 'success');
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
