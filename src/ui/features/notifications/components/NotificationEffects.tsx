import type { ReactElement } from 'react';
import { selectScorePin } from '../../../../data/notifications/scorePinSlice';
import { useUnreadCountsSync } from '../../../../data/notifications/unreadCounts';
import { useAppSelector } from '../../../../data/store/hooks';
import { PinnedScoreNotification } from './PinnedScoreNotification';
import { usePushReceiver } from '../hooks/usePushReceiver';

/** Mounted on every screen while a user is signed in. It draws nothing. */
export function NotificationEffects(): ReactElement | null {
  usePushReceiver();
  useUnreadCountsSync();
  const pin = useAppSelector(selectScorePin);
  return pin && <PinnedScoreNotification pin={pin} />;
}
