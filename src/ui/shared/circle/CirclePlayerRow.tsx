import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CirclePlayer } from '../../../data/api/endpoints.generated';
import { Avatar, Button, IconButton, ListRow, Text } from '../components';
import { useAppNavigation } from '../navigation';
import { useRelationshipActions, type RelationshipActions } from './useRelationshipActions';

function RowActions({ player, actions }: { player: CirclePlayer; actions: RelationshipActions }): ReactElement | null {
  const { t } = useTranslation(['circle', 'safety']);
  const navigation = useAppNavigation();
  const name = player.displayName;
  switch (actions.relationship) {
    case 'self':
      return null;
    case 'none':
      return (
        <IconButton
          icon="account-plus-outline"
          color="primary"
          label={t('actions.connectWith', { name })}
          onPress={actions.request}
        />
      );
    case 'request_sent':
      return (
        <IconButton
          icon="clock-outline"
          color="textSecondary"
          label={t('actions.withdrawFrom', { name })}
          onPress={actions.withdraw}
        />
      );
    case 'request_received':
      return (
        <>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.declineFrom', { name })}
            onPress={actions.decline}
          />
          <IconButton
            icon="check"
            variant="filled"
            label={t('actions.acceptFrom', { name })}
            onPress={actions.accept}
          />
        </>
      );
    case 'connected':
      return (
        <IconButton
          icon="message-outline"
          color="textSecondary"
          label={t('actions.messageTo', { name })}
          onPress={() => navigation.navigate('ChatThread', { userId: player.id })}
        />
      );
    case 'blocked':
      return (
        <Button
          compact
          variant="secondary"
          label={t('safety:unblock.action')}
          accessibilityLabel={t('safety:unblock.actionFor', { name })}
          onPress={actions.unblock}
        />
      );
  }
}

/** Opens the player's profile, and offers the next step of the relationship. */
export function CirclePlayerRow({ player, subtitle }: { player: CirclePlayer; subtitle?: string }): ReactElement {
  const { t } = useTranslation('circle');
  const navigation = useAppNavigation();
  const actions = useRelationshipActions(player);
  const hasWideActions = actions.relationship === 'request_received' || actions.relationship === 'blocked';
  const details = [player.position, player.city, ...(player.lookingForGame ? [t('wantsGame')] : [])];
  return (
    <ListRow
      title={player.displayName}
      subtitle={subtitle ?? details.join(' · ')}
      leading={<Avatar name={player.displayName} photoUrl={player.photoUrl} />}
      trailing={!hasWideActions && <Text variant="number">{player.rating}</Text>}
      actions={<RowActions player={player} actions={actions} />}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
    />
  );
}
