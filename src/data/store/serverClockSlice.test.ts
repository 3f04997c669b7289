import { clockSampled, serverClockSlice } from './serverClockSlice';

function getOffsetAfter(sample) {
  return serverClockSlice.reducer({ offsetMs: 0 }, clockSampled(sample)).offsetMs;
}

it('measures the offset from the middle of the round trip', () => {
  expect(getOffsetAfter({ sentAt: 1000, receivedAt: 1200, serverTime: 61_100 })).toBe(60_000);
});

it('ignores a difference that a slow response can explain', () => {
  expect(getOffsetAfter({ sentAt: 1000, receivedAt: 9000, serverTime: 8900 })).toBe(0);
});
