import type { Reply } from '@rondo/football-rules/weeklyGame';
import { useCallback } from 'react';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { useAppDispatch } from '../../../data/store/hooks';
import { sendOwnReply, type AvailabilityAction } from '../../../data/weeklyGame/availabilityActions';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';
import { getErrorMessage } from '../i18n';

/** Returns a function that runs an action, and shows its failure. */
export function useAvailabilityAction(): (action: AvailabilityAction) => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useDeviceServices();
  return useCallback(
    action => {
      haptics.trigger('selection');
      void dispatch(action).then(error => error !== undefined && showToast(getErrorMessage(error), 'error'));
    },
    [dispatch, haptics, showToast],
  );
}

export function useSendReply(): (matchId: string, reply: Reply) => void {
  const runAction = useAvailabilityAction();
  const account = useCurrentUser();
  return useCallback((matchId, reply) => runAction(sendOwnReply(matchId, reply, account)), [account, runAction]);
}
