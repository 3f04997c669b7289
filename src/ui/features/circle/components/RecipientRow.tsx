import type { ReactElement } from 'react';
import type { CirclePlayer } from '../../../../data/api/endpoints.generated';
import { Avatar, ListRow } from '../../../shared/components';
import { joinDetails } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';

/** Opens the chat in place of the search, so that Back returns to the chat list. */
export function RecipientRow({ player }: { player: CirclePlayer }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      chevron
      wrapTitle
      title={player.displayName}
      subtitle={joinDetails(player.position, player.city)}
      leading={<Avatar name={player.displayName} photoUrl={player.photoUrl} />}
      onPress={() => navigation.replace('ChatThread', { userId: player.id, displayName: player.displayName })}
    />
  );
}
