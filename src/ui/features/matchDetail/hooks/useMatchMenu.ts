import { hasEnded } from '@rondo/football-rules/match';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchActions } from '../../../../data/matches';
import { useConfirm, useToast, type SheetAction } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { usePlayAgain } from '../../../shared/weeklyGame';
import { useDetachTeamActions } from './useDetachTeamActions';

function useCancelMatch(matchId: string): () => Promise<void> {
  const { t } = useTranslation('matchDetail');
  const { cancelMatch } = useMatchActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const goBack = useGoBack();
  return async () => {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('actions.cancel'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await cancelMatch(matchId);
    if (result.ok) {
      showToast(t('cancel.done'));
      goBack();
    } else {
      showToast(getErrorMessage(result.error), 'error');
    }
  };
}

/** The actions of the header's menu that the viewer is allowed. */
export function useMatchMenu(match: Match): SheetAction[] {
  const { t } = useTranslation(['matchDetail', 'goLive', 'weeklyGame']);
  const navigation = useAppNavigation();
  const cancelMatch = useCancelMatch(match.id);
  const nextMatch = usePlayAgain(match);
  const detachActions = useDetachTeamActions(match);
  const { isRecordingDevice, canEdit, editableLineupSides, canTakeOver, canReclaim, canCorrect } = match.permissions;
  const params = { matchId: match.id };

  const actions: (SheetAction | false)[] = [
    match.permissions.canStream && {
      label: t('goLive:title'),
      icon: 'access-point',
      onPress: () => navigation.navigate('GoLive', params),
    },
    canEdit && {
      label: t('actions.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('MatchForm', params),
    },
    editableLineupSides.length > 0 && {
      label: t('actions.editLineups'),
      icon: 'tshirt-crew-outline',
      onPress: () => navigation.navigate('Lineup', params),
    },
    isRecordingDevice &&
      match.status === 'scheduled' && {
        label: t('actions.enterResult'),
        icon: 'scoreboard-outline',
        onPress: () => navigation.navigate('EnterResult', params),
      },
    canCorrect && {
      label: t('actions.correctResult'),
      icon: 'scoreboard-outline',
      onPress: () => navigation.navigate('LiveConsole', params),
    },
    (canTakeOver || canReclaim) &&
      !hasEnded(match.status) && {
        label: t('actions.takeOver'),
        icon: 'whistle-outline',
        onPress: () => navigation.navigate('LiveConsole', params),
      },
    match.permissions.canSeePrivateDetails && {
      label: t('weeklyGame:playAgain.label'),
      description: nextMatch.description,
      icon: 'calendar-refresh-outline',
      onPress: () => void nextMatch.playAgain(),
    },
    canEdit && {
      label: t('actions.cancel'),
      icon: 'calendar-remove-outline',
      destructive: true,
      onPress: () => void cancelMatch(),
    },
    ...detachActions,
  ];
  return actions.filter(action => action !== false);
}
