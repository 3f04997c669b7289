import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  useDisputeListingMutation,
  useGetListingDisputeQuery,
  type Match,
} from '../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { useConfirm, useResultToast, type SheetAction } from '../components';

/** Returns the "I didn't play" entry of a match's menu, or null when the user cannot choose it. */
export function useDisputeAction(match: Pick<Match, 'id' | 'status' | 'players'>): SheetAction | null {
  const { t } = useTranslation('safety');
  const { id: userId } = useCurrentUser();
  const confirm = useConfirm();
  const showResult = useResultToast();
  const isListed = match.status !== 'scheduled' && match.players.some(player => player.userId === userId);
  const { currentData } = useGetListingDisputeQuery(isListed ? { id: match.id } : skipToken);
  const [disputeListing] = useDisputeListingMutation();

  async function confirmDispute(): Promise<void> {
    const text = { title: t('dispute.title'), message: t('dispute.message'), confirmLabel: t('dispute.confirm') };
    if (await confirm({ ...text, destructive: true })) {
      const { error } = await disputeListing({ id: match.id });
      showResult(error, t('dispute.done'));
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
