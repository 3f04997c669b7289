import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CirclePlayer, Relationship } from '../../../data/api/endpoints.generated';
import { Avatar, Button, IconButton, ListRow, Text, useIsNarrow } from '../components';
import { i18n, joinDetails } from '../i18n';
import { useAppNavigation } from '../navigation';
import { useRelationshipActions, type RelationshipActions } from './useRelationshipActions';

const RELATIONSHIPS_WITH_WIDE_ACTIONS: Relationship[] = ['request_sent', 'request_received', 'blocked'];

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
        <Button
          compact
          variant="secondary"
          label={t('withdraw.confirm')}
          accessibilityLabel={t('actions.withdrawFrom', { name })}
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
          onPress={() => navigation.navigate('ChatThread', { userId: player.id, displayName: name })}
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

/** An unanswered request comes first, because it explains the row's buttons. */
function formatStatus(relationship: Relationship, isLookingForGame: boolean): string | false {
  if (relationship === 'request_received' || relationship === 'request_sent') {
    return i18n.t(`circle:status.${relationship}`);
  }
  return isLookingForGame && i18n.t('circle:status.wantsGame');
}

interface CirclePlayerRowProps {
  player: CirclePlayer;
  /** Replaces the position and the city. */
  details?: string;
  /** False in a list whose players all have the same status. */
  showStatus?: boolean;
}

/** Opens the player's profile, and offers the next step of the relationship. */
export function CirclePlayerRow({ player, details, showStatus = true }: CirclePlayerRowProps): ReactElement {
  const { t } = useTranslation('circle');
  const navigation = useAppNavigation();
  const actions = useRelationshipActions(player);
  const hasWideActions = RELATIONSHIPS_WITH_WIDE_ACTIONS.includes(actions.relationship);
  const summary = details ?? joinDetails(player.position, player.city);
  const status = showStatus && formatStatus(actions.relationship, details === undefined && player.lookingForGame);
  const isStatusWrapped = useIsNarrow() || hasWideActions || details !== undefined;
  const subtitle = status && isStatusWrapped ? `${summary}\n${status}` : joinDetails(summary, status);
  return (
    <ListRow
      wrapTitle
      title={player.displayName}
      subtitle={subtitle}
      accessibilityLabel={t('rowLabel', { name: player.displayName, details: subtitle, rating: player.rating })}
      leading={<Avatar name={player.displayName} photoUrl={player.photoUrl} />}
      trailing={
        !hasWideActions && (
          <Text variant="number" maxFontSizeMultiplier={1.2}>
            {player.rating}
          </Text>
        )
      }
      actions={<RowActions player={player} actions={actions} />}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
    />
  );
}
