import { DAY_MS } from '../time';
import { isDisputePeriodOpen, isListedByStranger } from './listingDispute';

const KICK_OFF = Date.parse('2027-01-10T10:00:00Z');
const FULL_TIME = Date.parse('2027-01-10T11:00:00Z');
const NO_TIES = { kickedOffAt: KICK_OFF, connectedToRecorderAt: null, joinedSideTeamAt: null, hasRepliedIn: false };

describe('isListedByStranger', () => {
  it.each([
    ['no connection and no team', {}, true],
    ['a connection made after kick-off', { connectedToRecorderAt: KICK_OFF + 1 }, true],
    ['six days in the team', { joinedSideTeamAt: KICK_OFF - 6 * DAY_MS }, true],
    ['a reply of In', { hasRepliedIn: true }, false],
    ['a connection made before kick-off', { connectedToRecorderAt: KICK_OFF - 1 }, false],
    ['a week in the team', { joinedSideTeamAt: KICK_OFF - 7 * DAY_MS }, false],
  ])('for a player with %s', (_description, facts, expected) => {
    expect(isListedByStranger({ ...NO_TIES, ...facts })).toBe(expected);
  });
});

describe('isDisputePeriodOpen', () => {
  it('closes seven days after the result', () => {
    expect(isDisputePeriodOpen(FULL_TIME, FULL_TIME + 7 * DAY_MS)).toBe(true);
    expect(isDisputePeriodOpen(FULL_TIME, FULL_TIME + 7 * DAY_MS + 1)).toBe(false);
  });

  it('stays open while the match has no result', () => {
    expect(isDisputePeriodOpen(null, KICK_OFF + 30 * DAY_MS)).toBe(true);
  });
});
