import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddTeamMemberMutation, type CirclePlayer, type Team } from '../../../../data/api/endpoints.generated';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import { Avatar, EmptyState, Icon, ListRow, Tag, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { PlayerSearch } from '../../../shared/playerPicker';

/** Stays open after each addition, so that a whole squad can be added in one go. */
export function AddPlayerSearch({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const showToast = useToast();
  const storeTeam = useStoreTeam();
  const [addMember] = useAddTeamMemberMutation();
  const [pendingUserIds, setPendingUserIds] = useState<string[]>([]);

  async function addPlayer(player: CirclePlayer): Promise<void> {
    setPendingUserIds(userIds => [...userIds, player.id]);
    const { data: updatedTeam, error } = await addMember({ id: team.id, body: { userId: player.id } });
    if (updatedTeam) {
      storeTeam(updatedTeam);
    } else {
      showToast(getErrorMessage(error), 'error');
    }
    setPendingUserIds(userIds => userIds.filter(userId => userId !== player.id));
  }

  function renderPlayer(player: CirclePlayer): ReactElement {
    const isInTeam = pendingUserIds.includes(player.id) || team.members.some(({ userId }) => userId === player.id);
    return (
      <ListRow
        title={player.displayName}
        subtitle={[t(`common:position.${player.position}`), player.city, player.rating].join(' · ')}
        leading={<Avatar name={player.displayName} photoUrl={player.photoUrl} />}
        trailing={
          isInTeam ? (
            <Tag tone="success" icon="check" label={t('roster.inTeam')} />
          ) : (
            <Icon name="plus-circle-outline" color="primary" />
          )
        }
        onPress={isInTeam ? undefined : () => void addPlayer(player)}
      />
    );
  }

  return (
    <PlayerSearch
      label={t('roster.search')}
      renderPlayer={renderPlayer}
      empty={
        <EmptyState
          illustration="account-search-outline"
          title={t('roster.noPlayerTitle')}
          message={t('roster.noPlayerMessage')}
        />
      }
    />
  );
}
