import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ClockSample {
  /** The phone's time when the request was sent. */
  sentAt: number;
  /** The phone's time when the response arrived. */
  receivedAt: number;
  serverTime: number;
}

const MIN_CORRECTION_MS = 250;

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockSampled(state, { payload: { sentAt, receivedAt, serverTime } }: PayloadAction<ClockSample>) {
      const measuredOffsetMs = Math.round(serverTime - (sentAt + receivedAt) / 2);
      // The server read its clock at some time within the round trip, so a smaller difference is measurement error.
      const uncertaintyMs = (receivedAt - sentAt) / 2 + MIN_CORRECTION_MS;
      if (Math.abs(measuredOffsetMs - state.offsetMs) > uncertaintyMs) {
        state.offsetMs = measuredOffsetMs;
      }
    },
  },
  selectors: { selectClockOffsetMs: state => state.offsetMs },
});

export const { clockSampled } = serverClockSlice.actions;
export const { selectClockOffsetMs } = serverClockSlice.selectors;
