import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CirclePlayer } from '../../../../data/api/endpoints.generated';
import { useRelationshipActions } from '../../../shared/circle/useRelationshipActions';
import { Banner } from '../../../shared/components';

function BlockedNotice({ player }: { player: CirclePlayer }): ReactElement {
  const { t } = useTranslation(['chat', 'safety']);
  const { unblock } = useRelationshipActions(player);
  return (
    <Banner
      icon="cancel"
      message={t('blocked', { name: player.displayName })}
      actions={[{ label: t('safety:unblock.action'), onPress: unblock }]}
    />
  );
}

/** Takes the composer's place when no message can be sent. */
export function ClosedThreadNotice({ player }: { player: CirclePlayer | undefined }): ReactElement {
  const { t } = useTranslation('chat');
  return player?.relationship === 'blocked' ? (
    <BlockedNotice player={player} />
  ) : (
    <Banner icon="message-off-outline" message={t('unreachable')} />
  );
}
