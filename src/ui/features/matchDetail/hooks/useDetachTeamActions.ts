import { SIDES } from '@rondo/football-rules/lineup';
import { useTranslation } from 'react-i18next';
import { useDetachTeamFromMatchMutation, type Match, type TeamSummary } from '../../../../data/api/endpoints.generated';
import { ownTeamList } from '../../../../data/teams/teamLists';
import { useConfirm, useResultToast, type SheetAction } from '../../../shared/components';

/** Lets a captain take their team out of a friendly that someone else has scheduled. */
export function useDetachTeamActions(match: Match): SheetAction[] {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const showResult = useResultToast();
  const { items: ownTeams } = ownTeamList.useList({});
  const [detachTeam] = useDetachTeamFromMatchMutation();

  async function confirmDetachment(team: TeamSummary): Promise<void> {
    const names = { teamName: team.name };
    const question = {
      title: t('detach.title', names),
      message: t('detach.message'),
      confirmLabel: t('detach.confirm'),
    };
    if (await confirm({ ...question, destructive: true })) {
      const { error } = await detachTeam({ id: team.id, matchId: match.id });
      showResult(error, t('detach.done', names));
    }
  }

  if (match.status !== 'scheduled' || match.fixture !== null || match.permissions.canEdit) {
    return [];
  }
  return ownTeams
    .filter(team => team.viewerRole === 'captain' && SIDES.some(side => match[side].teamId === team.id))
    .map(team => ({
      label: t('detach.action', { teamName: team.name }),
      icon: 'shield-remove-outline',
      destructive: true,
      onPress: () => void confirmDetachment(team),
    }));
}
