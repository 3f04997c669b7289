import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  useDisputeListingMutation,
  useGetListingDisputeQuery,
  type Match,
} from '../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { useConfirm, useToast, type SheetAction } from '../components';
import { getErrorMessage } from '../i18n';

/** Returns the "I didn't play" entry of a match's menu, or null when the user cannot choose it. */
export function useDisputeAction(match: Pick<Match, 'id' | 'status' | 'players'>): SheetAction | null {
  const { t } = useTranslation('safety');
  const { id: userId } = useCurrentUser();
  const confirm = useConfirm();
  const showToast = useToast();
  const isListed = match.status !== 'scheduled' && match.players.some(player => player.userId === userId);
  const { currentData } = useGetListingDisputeQuery(isListed ? { id: match.id } : skipToken);
  const [disputeListing] = useDisputeListingMutation();

  async function confirmDispute(): Promise<void> {
    const text = { title: t('dispute.title'), message: t('dispute.message'), confirmLabel: t('dispute.confirm') };
    if (await confirm({ ...text, destructive: true })) {
      const { error } = await disputeListing({ id: match.id });
      showToast(error ? getErrorMessage(error) : t('dispute.done'), error ? 'error' : 'success');
    }
  }

  if (!currentData?.canDispute) {
    return null;
  }
  return {
    label: t('dispute.action'),
    description: t('dispute.description'),
    icon: 'account-remove-outline',
    onPress: () => void confirmDispute(),
  };
}
