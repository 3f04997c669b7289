import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The error code of a message that got no acknowledgement. It is sent again after the next connection. */
export const NO_CONNECTION_CODE = 'NETWORK_UNAVAILABLE';

export interface UnsentMessage {
  id: string;
  recipientId: string;
  text: string;
  createdAt: number;
  /** Null while the message is queued or being sent. */
  errorCode: string | null;
}

/** False for a message that the server has refused, which only the user's Retry sends again. */
export function isWaitingToBeSent({ errorCode }: UnsentMessage): boolean {
  return errorCode === null || errorCode === NO_CONNECTION_CODE;
}

export interface UnsentMessagesState {
  /** Oldest first. */
  messages: UnsentMessage[];
  /** Typed text, by recipient id. */
  drafts: Record<string, string>;
}

const initialState: UnsentMessagesState = { messages: [], drafts: {} };

export const unsentMessagesSlice = createSlice({
  name: 'unsentMessages',
  initialState,
  reducers: {
    messageQueued(state, action: PayloadAction<Omit<UnsentMessage, 'errorCode'>>) {
      state.messages.push({ ...action.payload, errorCode: null });
      delete state.drafts[action.payload.recipientId];
    },
    messageErrorChanged(state, action: PayloadAction<Pick<UnsentMessage, 'id' | 'errorCode'>>) {
      state.messages = state.messages.map(message =>
        message.id === action.payload.id ? { ...message, ...action.payload } : message,
      );
    },
    messageRemoved(state, action: PayloadAction<string>) {
      state.messages = state.messages.filter(message => message.id !== action.payload);
    },
    connectionRestored(state) {
      for (const message of state.messages.filter(({ errorCode }) => errorCode === NO_CONNECTION_CODE)) {
        message.errorCode = null;
      }
    },
    draftChanged(state, { payload: { recipientId, text } }: PayloadAction<{ recipientId: string; text: string }>) {
      if (text === '') {
        delete state.drafts[recipientId];
      } else {
        state.drafts[recipientId] = text;
      }
    },
  },
  selectors: {
    selectUnsentMessages: state => state.messages,
    selectNextQueuedMessage: state => state.messages.find(message => message.errorCode === null),
    selectDraft: (state, recipientId: string) => state.drafts[recipientId] ?? '',
  },
});

export const { messageQueued, messageErrorChanged, messageRemoved, connectionRestored, draftChanged } =
  unsentMessagesSlice.actions;
export const { selectUnsentMessages, selectNextQueuedMessage, selectDraft } = unsentMessagesSlice.selectors;
