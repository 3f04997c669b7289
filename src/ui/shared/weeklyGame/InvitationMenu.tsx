import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../data/api/endpoints.generated';
import { removeInvitation, sendReplyForPlayer } from '../../../data/weeklyGame/availabilityActions';
import { ActionSheet, Avatar, useConfirm, type SheetAction } from '../components';
import { useAppNavigation } from '../navigation';
import { useAvailabilityAction } from './useAvailabilityAction';

interface InvitationMenuProps {
  matchId: string;
  /** Undefined while the menu is closed. */
  invitation: Invitation | undefined;
  onClose: () => void;
}

/** Lets the organiser answer for a guest, or for a player who told them in person. */
export function InvitationMenu({ matchId, invitation, onClose }: InvitationMenuProps): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useAvailabilityAction();

  async function confirmRemoval({ id, name }: Invitation): Promise<void> {
    const isConfirmed = await confirm({
      title: t('organiser.removeTitle', { name }),
      message: t('organiser.removeMessage'),
      confirmLabel: t('organiser.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      runAction(removeInvitation(matchId, id));
    }
  }

  function listActions(player: Invitation): (SheetAction | false)[] {
    const { status, userId } = player;
    return [
      (status === 'invited' || status === 'out') && {
        label: t('organiser.markIn'),
        icon: 'check-circle-outline',
        onPress: () => runAction(sendReplyForPlayer(matchId, player, 'in')),
      },
      status !== 'out' && {
        label: t('organiser.markOut'),
        icon: 'close-circle-outline',
        onPress: () => runAction(sendReplyForPlayer(matchId, player, 'out')),
      },
      userId !== null && {
        label: t('organiser.viewProfile'),
        icon: 'account-outline',
        onPress: () => navigation.push('PlayerProfile', { userId }),
      },
      {
        label: t('organiser.remove'),
        icon: 'account-remove-outline',
        destructive: true,
        onPress: () => void confirmRemoval(player),
      },
    ];
  }

  return (
    <ActionSheet
      visible={invitation !== undefined}
      title={invitation?.name ?? ''}
      titleLeading={invitation && <Avatar name={invitation.name} photoUrl={invitation.photoUrl} />}
      actions={invitation ? listActions(invitation) : []}
      onClose={onClose}
    />
  );
}
