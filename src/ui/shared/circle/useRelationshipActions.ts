import { useTranslation } from 'react-i18next';
import type { CirclePlayer, Relationship } from '../../../data/api/endpoints.generated';
import { useRelationship, type RelationshipChange } from '../../../data/circle/useRelationship';
import { useConfirm, useToast } from '../components';
import { getErrorMessage } from '../i18n';

type ActionName = 'request' | 'accept' | 'decline' | 'withdraw' | 'disconnect' | 'block' | 'unblock';

export type RelationshipActions = Record<ActionName, () => void> & { relationship: Relationship };

/** The changes of a relationship, with their confirmations and error toasts. */
export function useRelationshipActions(player: CirclePlayer): RelationshipActions {
  const { t } = useTranslation(['circle', 'safety']);
  const { relationship, changeRelationship } = useRelationship(player);
  const confirm = useConfirm();
  const showToast = useToast();
  const name = player.displayName;

  function applyChange(change: RelationshipChange, successMessage?: string): void {
    changeRelationship(change).then(
      () => successMessage && showToast(successMessage, 'success'),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  async function confirmRemoval(key: 'withdraw' | 'disconnect'): Promise<void> {
    const text = { title: t(`${key}.title`, { name }), message: t(`${key}.message`, { name }) };
    if (await confirm({ ...text, confirmLabel: t(`${key}.confirm`), destructive: true })) {
      applyChange('removeConnection');
    }
  }

  async function confirmBlock(): Promise<void> {
    const text = { title: t('safety:block.title', { name }), message: t('safety:block.message') };
    if (await confirm({ ...text, confirmLabel: t('safety:block.action'), destructive: true })) {
      applyChange('blockPlayer', t('safety:block.done', { name }));
    }
  }

  return {
    relationship,
    request: () => applyChange('requestConnection'),
    accept: () => applyChange('acceptConnection'),
    decline: () => applyChange('declineConnection'),
    withdraw: () => void confirmRemoval('withdraw'),
    disconnect: () => void confirmRemoval('disconnect'),
    block: () => void confirmBlock(),
    unblock: () => applyChange('unblockPlayer', t('safety:unblock.done', { name })),
  };
}
