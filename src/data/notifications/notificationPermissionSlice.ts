import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatus } from '../../device/permissions';

const initialState: { status: PermissionStatus | null } = { status: null };

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    statusReceived(state, { payload: status }: PayloadAction<PermissionStatus>) {
      // Android reports `blocked` only as the answer to a request; its checks keep saying `requestable`.
      state.status = state.status === 'blocked' && status === 'requestable' ? 'blocked' : status;
    },
  },
  selectors: { selectStatus: state => state.status },
});

export const { statusReceived } = notificationPermissionSlice.actions;
export const { selectStatus } = notificationPermissionSlice.selectors;
