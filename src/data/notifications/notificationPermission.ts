import { useEffect } from 'react';
import type { PermissionStatus } from '../../device/permissions';
import { useAppDispatch, useAppSelector, useIsForeground } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { selectStatus, statusReceived } from './notificationPermissionSlice';

function checkNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    dispatch(statusReceived(await permissions.check('notifications')));
  };
}

/** Resolves to whether notifications are allowed. A refusal counts as blocked, so the user is not asked again. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { permissions }) => {
    const isGranted = (await permissions.request('notifications')) === 'granted';
    dispatch(statusReceived(isGranted ? 'granted' : 'blocked'));
    return isGranted;
  };
}

/** Null until the first check. It checks again when the user returns, perhaps from the system settings. */
export function useNotificationPermission(): PermissionStatus | null {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) {
      void dispatch(checkNotificationPermission());
    }
  }, [isForeground, dispatch]);
  return useAppSelector(selectStatus);
}
