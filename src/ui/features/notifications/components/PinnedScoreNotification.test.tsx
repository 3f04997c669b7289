import { useEffect } from 'react';
import { buildLiveMatch } from '../../../../../dev/testing/matchFixtures';
import { advanceTime, renderScreen } from '../../../../../dev/testing/render';
import { scorePinned } from '../../../../data/notifications/scorePinSlice';
import { useAppDispatch } from '../../../../data/store/hooks';
import { NotificationEffects } from './NotificationEffects';

const HOUR_MS = 3_600_000;

function PinnedLiveMatch() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(scorePinned({ match: buildLiveMatch(), now: Date.now() })), [dispatch]);
  return <NotificationEffects />;
}

it.each([
  [2.9, true],
  [3, false],
])('after %s hours, the score is pinned: %s', async (hourCount, isPinned) => {
  const { services } = await renderScreen(<PinnedLiveMatch />);

  services.device.clockOffsetMs = hourCount * HOUR_MS;
  await advanceTime(1000);

  expect(services.notifications.pinnedScore !== null).toBe(isPinned);
});
