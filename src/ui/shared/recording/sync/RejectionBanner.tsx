import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useRecorderChange, useRejectionActions, type ActionResult } from '../../../../data/matches';
import { isForFormerSides, type OutboxEntry, type Rejection } from '../../../../data/outbox/core';
import { Banner, useConfirm, useToast } from '../../components';
import { getErrorMessage } from '../../i18n';
import { getMatchErrorMessage } from '../eventText';
import { describeEntry } from './describeEntry';

interface RejectionBannerProps {
  match: Match;
  entries: OutboxEntry<Match>[];
  rejection: Rejection;
}

/** These refuse the whole queue, so discarding one command would only reveal the next. */
const QUEUE_ERROR_CODES = ['NOT_RECORDER', 'MATCH_NOT_FOUND', 'MATCH_VOIDED', 'CORRECTION_WINDOW_EXPIRED'];

export function RejectionBanner({ match, entries, rejection }: RejectionBannerProps): ReactElement {
  const { t } = useTranslation('recording');
  const confirm = useConfirm();
  const showToast = useToast();
  const { retry, discard, dismiss } = useRejectionActions(match.id);
  const { reclaim } = useRecorderChange(match.id);
  const { canReclaim, isRecordingDevice } = match.permissions;
  const isEpochOutdated = rejection.error.code === 'NOT_RECORDER';
  // Sending the commands would add their goals to a result that already includes them.
  const isSuperseded = isEpochOutdated && hasEnded(match.status) && !canReclaim;
  // This phone is the recorder again, or a fixture's sides were changed and then restored.
  const isInterrupted = isEpochOutdated && isRecordingDevice;
  const retryAction = { label: t('sync.retry'), onPress: () => void runAction(retry) };

  function getReason(): string {
    if (isSuperseded) {
      return t('sync.superseded');
    }
    return isInterrupted ? t('sync.interrupted') : getMatchErrorMessage(match, rejection.error);
  }

  async function runAction(
    action: () => Promise<ActionResult>,
    warning?: { title: string; message: string; confirmLabel: string },
  ): Promise<void> {
    if (warning && !(await confirm({ ...warning, destructive: true }))) {
      return;
    }
    const result = await action();
    if (!result.ok) {
      showToast(getErrorMessage(result.error), 'error');
    }
  }

  if (QUEUE_ERROR_CODES.includes(rejection.error.code)) {
    const canSend = isEpochOutdated && !isSuperseded && (canReclaim || isRecordingDevice);
    const warning = {
      title: t('sync.discardAllTitle'),
      message: t('sync.discardAllMessage'),
      confirmLabel: t('sync.discard'),
    };
    return (
      <Banner
        tone="error"
        title={t('sync.unsentTitle')}
        message={[getReason(), ...entries.map(entry => `• ${describeEntry(match, entry)}`)].join('\n')}
        actions={[
          ...(canSend
            ? [{ label: t(isInterrupted ? 'sync.send' : 'sync.reclaim'), onPress: () => void runAction(reclaim) }]
            : []),
          ...(rejection.error.code === 'MATCH_VOIDED' ? [retryAction] : []),
          { label: t('sync.discard'), onPress: () => void runAction(dismiss, warning) },
        ]}
      />
    );
  }

  const rejectedEntry = entries.find(entry => entry.id === rejection.entryId);
  const change = rejectedEntry ? describeEntry(match, rejectedEntry) : '';
  const texts = isForFormerSides(rejection)
    ? t('sync.formerSides', { returnObjects: true })
    : {
        title: t('sync.rejected', { change }),
        discardTitle: t('sync.discardTitle'),
        discardMessage:
          rejectedEntry?.type === 'create' ? t('sync.discardMatchMessage') : t('sync.discardMessage', { change }),
      };
  const warning = { title: texts.discardTitle, message: texts.discardMessage, confirmLabel: t('sync.discard') };
  return (
    <Banner
      tone="error"
      title={texts.title}
      message={getReason()}
      actions={[retryAction, { label: t('sync.discard'), onPress: () => void runAction(discard, warning) }]}
    />
  );
}
