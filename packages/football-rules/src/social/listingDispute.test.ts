import { canDisputeListing } from './listingDispute';

const DAY_MS = 24 * 60 * 60 * 1000;
const KICK_OFF = Date.parse('2027-01-10T10:00:00Z');
const FULL_TIME = Date.parse('2027-01-10T11:00:00Z');
const STRANGER = {
  isRecorder: false,
  kickedOffAt: KICK_OFF,
  finishedAt: FULL_TIME,
  connectedToRecorderAt: null,
  joinedSideTeamAt: null,
};

it.each([
  ['a stranger', {}],
  ['a player who connected after kick-off', { connectedToRecorderAt: KICK_OFF + 1 }],
  ['a player added to the team six days before', { joinedSideTeamAt: KICK_OFF - 6 * DAY_MS }],
  ['a stranger in an unfinished match', { finishedAt: null }],
])('allows %s', (_description, facts) => {
  expect(canDisputeListing({ ...STRANGER, ...facts }, FULL_TIME)).toBe(true);
});

it.each([
  ['the recorder', { isRecorder: true }],
  ['a connection of the recorder', { connectedToRecorderAt: KICK_OFF - 1 }],
  ['a team member of a week', { joinedSideTeamAt: KICK_OFF - 7 * DAY_MS }],
])('refuses %s', (_description, facts) => {
  expect(canDisputeListing({ ...STRANGER, ...facts }, FULL_TIME)).toBe(false);
});

it('closes seven days after the result', () => {
  expect(canDisputeListing(STRANGER, FULL_TIME + 7 * DAY_MS)).toBe(true);
  expect(canDisputeListing(STRANGER, FULL_TIME + 7 * DAY_MS + 1)).toBe(false);
});
