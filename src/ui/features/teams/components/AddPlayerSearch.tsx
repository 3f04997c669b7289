import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddTeamMemberMutation, type Team } from '../../../../data/api/endpoints.generated';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import { SearchField, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { PlayerSearchResults } from '../../../shared/playerPicker/PlayerSearchResults';

/** Stays open after each addition, so that a whole squad can be added in one go. */
export function AddPlayerSearch({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('teams');
  const showToast = useToast();
  const storeTeam = useStoreTeam();
  const [addMember] = useAddTeamMemberMutation();
  const [text, setText] = useState('');
  const [pendingUserIds, setPendingUserIds] = useState<string[]>([]);

  async function addPlayer(player: { id: string; displayName: string }): Promise<void> {
    setText('');
    setPendingUserIds(userIds => [...userIds, player.id]);
    const { data: updatedTeam, error } = await addMember({ id: team.id, body: { userId: player.id } });
    if (updatedTeam) {
      storeTeam(updatedTeam);
      showToast(t('roster.added', { name: player.displayName }), 'success');
    } else {
      setPendingUserIds(userIds => userIds.filter(userId => userId !== player.id));
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <>
      <SearchField label={t('roster.search')} value={text} onChangeText={setText} autoCapitalize="words" />
      <PlayerSearchResults
        query={text}
        excludedUserIds={[...pendingUserIds, ...team.members.flatMap(member => member.userId ?? [])]}
        onSelect={player => void addPlayer(player)}
      />
    </>
  );
}
