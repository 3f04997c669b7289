import { getNextWeeklyKickOff } from './nextKickOff';

const KICK_OFF = new Date(2027, 2, 23, 19, 30);

describe('getNextWeeklyKickOff', () => {
  it.each([
    ['just after the match', new Date(2027, 2, 23, 21), new Date(2027, 2, 30, 19, 30)],
    ['before the match', new Date(2027, 2, 1), new Date(2027, 2, 30, 19, 30)],
    ['three weeks later', new Date(2027, 3, 14), new Date(2027, 3, 20, 19, 30)],
  ])('keeps the weekday and local time when asked %s', (_, now, expected) => {
    expect(getNextWeeklyKickOff(KICK_OFF, now)).toEqual(expected);
  });
});
