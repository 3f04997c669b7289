import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { UnsentMessagesState } from '../chat/unsentMessagesSlice';
import type { ImageQueueState } from '../media/imageQueueSlice';
import { resetOnAccountChange } from '../store/persistence';

/** The slices that hold what a user has created and the server lacks. They are stored by account, like the outbox. */
export interface UnsentData {
  unsentMessages: UnsentMessagesState;
  imageQueue: ImageQueueState;
}

export const EMPTY_UNSENT_DATA: UnsentData = {
  unsentMessages: { messages: [], drafts: {} },
  imageQueue: { entries: [] },
};

export const unsentDataLoaded = createAction<UnsentData>('unsentData/loaded');

/** Returns a reducer that takes its state from `unsentDataLoaded`, and resets it on sign-in and sign-out. */
export function createUnsentDataReducer<Name extends keyof UnsentData>(slice: {
  name: Name;
  reducer: Reducer<UnsentData[Name]>;
}): Reducer<UnsentData[Name]> {
  const reducer = resetOnAccountChange(slice.reducer);
  return (state, action) => (unsentDataLoaded.match(action) ? action.payload[slice.name] : reducer(state, action));
}
