import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCirclePlayerQuery, type CirclePlayer } from '../../../data/api/endpoints.generated';
import { useRelationshipActions } from '../circle/useRelationshipActions';
import { ActionSheet, IconButton } from '../components';
import { useReportAction } from './useReportAction';

function PlayerMenu({ player }: { player: CirclePlayer }): ReactElement {
  const { t } = useTranslation(['safety', 'circle', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const { relationship, decline, block, unblock } = useRelationshipActions(player);
  const { reportAction, reportSheet } = useReportAction('user', player.id);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common:more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={player.displayName}
        onClose={() => setIsOpen(false)}
        actions={[
          relationship === 'request_received' && {
            label: t('circle:actions.decline'),
            icon: 'account-remove-outline',
            onPress: decline,
          },
          reportAction,
          relationship === 'blocked'
            ? { label: t('unblock.action'), icon: 'cancel', onPress: unblock }
            : { label: t('block.action'), icon: 'cancel', destructive: true, onPress: block },
        ]}
      />
      {reportSheet}
    </>
  );
}

/** The header button with Decline, Report and Block. It is absent for the user's own id and for a deleted account. */
export function PlayerMenuButton({ userId }: { userId: string }): ReactElement | null {
  const { currentData: player } = useGetCirclePlayerQuery({ id: userId });
  return player && player.relationship !== 'self' ? <PlayerMenu player={player} /> : null;
}
