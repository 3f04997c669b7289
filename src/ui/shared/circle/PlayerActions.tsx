import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCirclePlayerQuery, type CirclePlayer } from '../../../data/api/endpoints.generated';
import { Button, Column, Row, Skeleton, type ButtonProps } from '../components';
import { useAppNavigation } from '../navigation';
import { RADIUS } from '../theme';
import { useRelationshipActions } from './useRelationshipActions';

function ConnectButton({ player }: { player: CirclePlayer }): ReactElement | null {
  const { t } = useTranslation(['circle', 'safety']);
  const { relationship, ...actions } = useRelationshipActions(player);
  if (relationship === 'self') {
    return null;
  }
  const buttons: Record<typeof relationship, ButtonProps> = {
    none: { label: t('actions.connect'), icon: 'account-plus', onPress: actions.request },
    request_received: { label: t('actions.accept'), icon: 'account-check', onPress: actions.accept },
    request_sent: {
      label: t('actions.requested'),
      icon: 'clock-outline',
      variant: 'secondary',
      onPress: actions.withdraw,
    },
    connected: { label: t('actions.connected'), icon: 'check', variant: 'secondary', onPress: actions.disconnect },
    blocked: { label: t('safety:unblock.action'), icon: 'cancel', variant: 'secondary', onPress: actions.unblock },
  };
  return <Button flex {...buttons[relationship]} />;
}

/** Connect and Message, for another player's profile. */
export function PlayerActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('circle');
  const navigation = useAppNavigation();
  const { currentData: player, isError } = useGetCirclePlayerQuery({ id: userId });
  return (
    <Row gap="sm" align="stretch">
      {player && <ConnectButton player={player} />}
      {!player && !isError && (
        <Column flex>
          <Skeleton height={50} radius={RADIUS.control} />
        </Column>
      )}
      <Button
        flex
        variant="secondary"
        icon="message-outline"
        label={t('actions.message')}
        disabled={player?.relationship === 'blocked'}
        onPress={() => navigation.navigate('ChatThread', { userId, displayName: player?.displayName })}
      />
    </Row>
  );
}
