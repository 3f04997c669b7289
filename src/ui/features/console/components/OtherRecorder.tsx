import { hasEnded } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useRecorderChange } from '../../../../data/matches';
import { EmptyState, useConfirm, useToast } from '../../../shared/components';
import { formatPlayerName, getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';

interface OtherRecorderProps {
  match: Match;
  allowsChange: boolean;
  /** Called when the server refuses a change of recorder, which means that the permissions are out of date. */
  onRefused: () => unknown;
}

/** Says why this phone cannot record, and offers to take over when the user is allowed to. */
export function OtherRecorder({ match, allowsChange, onRefused }: OtherRecorderProps): ReactElement | null {
  const { t } = useTranslation('liveConsole');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { takeOver, reclaim } = useRecorderChange(match.id);
  const [isChanging, setIsChanging] = useState(false);
  const { isRecorder, isRecordingDevice, canTakeOver, canReclaim, canCorrect } = match.permissions;
  const label = t(canReclaim ? 'otherRecorder.reclaim' : 'otherRecorder.takeOver');
  const viewAction = {
    label: t('otherRecorder.watch'),
    onPress: () => navigation.popTo('MatchDetail', { matchId: match.id }),
  };

  async function changeRecorder(): Promise<void> {
    const warning = { title: t('otherRecorder.confirmTitle'), message: t('otherRecorder.confirmMessage') };
    if (!(await confirm({ ...warning, confirmLabel: label }))) {
      return;
    }
    setIsChanging(true);
    const result = await (canReclaim ? reclaim() : takeOver());
    setIsChanging(false);
    if (!result.ok) {
      showToast(getErrorMessage(result.error), 'error');
      onRefused();
    }
  }

  if (hasEnded(match.status) && !canCorrect) {
    return (
      <EmptyState
        illustration="lock-outline"
        title={t('correct.closedTitle')}
        message={t('correct.closedMessage')}
        secondaryAction={viewAction}
      />
    );
  }
  if (isRecordingDevice) {
    return null;
  }
  const name = formatPlayerName(match.recorder.displayName);
  const canChange = allowsChange && (canTakeOver || canReclaim);
  const phase = hasEnded(match.status) ? 'ended' : 'unfinished';
  return (
    <EmptyState
      illustration="cellphone-wireless"
      title={t(`otherRecorder.${phase}.${isRecorder ? 'ownTitle' : 'title'}`, { name })}
      message={t(`otherRecorder.${phase}.message`)}
      action={canChange ? { label, loading: isChanging, onPress: () => void changeRecorder() } : undefined}
      secondaryAction={viewAction}
    />
  );
}
