import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../../../data/notifications/notificationPermission';
import {
  scorePinned,
  scoreUnpinned,
  selectScorePin,
  type PinnedMatch,
} from '../../../data/notifications/scorePinSlice';
import { useAppDispatch, useAppSelector, useServerClock } from '../../../data/store/hooks';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { Icon, Pressable, useToast } from '../components';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

/** The header switch of a match in progress. `PinScoreNotice` takes its place when notifications are refused. */
export function PinScoreToggle({ match }: { match: PinnedMatch }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const clock = useServerClock();
  const showToast = useToast();
  const { notifications } = useDeviceServices();
  const permission = useNotificationPermission();
  const isPinned = useAppSelector(state => selectScorePin(state)?.match.id === match.id);

  async function togglePin(): Promise<void> {
    if (isPinned) {
      dispatch(scoreUnpinned());
    } else if (await dispatch(requestNotificationPermission())) {
      dispatch(scorePinned({ match, now: clock.now() }));
      showToast(t(notifications.updatesPinInBackground ? 'pin.pinned' : 'pin.pinnedWhileOpen'), 'success');
    }
  }

  if (!isInProgress(match.status) || permission === null || permission === 'blocked') {
    return null;
  }
  return (
    <Pressable
      role="switch"
      label={t('pin.label')}
      aria-checked={isPinned}
      onPress={() => void togglePin()}
      style={{ alignItems: 'center' }}
    >
      <Icon name={isPinned ? 'pin' : 'pin-outline'} size={24} color={isPinned ? 'primary' : 'text'} />
    </Pressable>
  );
}

export function PinScoreNotice({ match }: { match: Pick<PinnedMatch, 'status'> }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const permission = useNotificationPermission();
  return isInProgress(match.status) && permission === 'blocked' ? (
    <NotificationPermissionBanner status={permission} message={t('pin.unavailable')} />
  ) : null;
}
