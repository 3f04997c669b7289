import { describeNotification } from './describeNotification';

const ACTOR = { id: 'ana', displayName: 'Ana Ferreira' };
const TEAM = { id: 'wick', name: 'Hackney Wick' };
const MATCH = {
  id: 'derby',
  status: 'finished',
  scheduledAt: '2027-01-10T10:00:00',
  home: { name: 'Reds' },
  away: { name: 'Blues' },
  score: { home: 2, away: 1 },
  ratingChange: null,
};

it.each([
  ['message', { actor: ACTOR }, '/chats/ana'],
  ['connection_requested', { actor: ACTOR }, '/circle/requests'],
  ['connection_accepted', { actor: ACTOR }, '/players/ana'],
  ['added_to_team', { actor: ACTOR, team: TEAM }, '/teams/wick'],
  ['team_added_to_match', { match: MATCH, team: TEAM }, '/matches/derby'],
  ['team_added_to_tournament', { tournament: { id: 'cup', name: 'Cup' }, team: TEAM }, '/tournaments/cup'],
  ['fixture_assigned', { actor: ACTOR, tournament: { id: 'cup', name: 'Cup' } }, '/tournaments/cup'],
  ['fixtures_delayed', { tournament: { id: 'cup', name: 'Cup' } }, '/tournaments/cup'],
  ['recorder_assigned', { actor: ACTOR, match: MATCH }, '/matches/derby'],
  ['badge_earned', { badgeKind: 'top_100' }, '/profile'],
])('opens the subject of %s', (kind, subjects, expectedPath) => {
  expect(describeNotification({ kind, ...subjects }).path).toBe(expectedPath);
});

it('gives a result its score and the rating change', () => {
  expect(describeNotification({ kind: 'result', match: { ...MATCH, ratingChange: 14 } })).toMatchObject({
    title: 'Full time · Rating +14',
    body: 'Reds 2–1 Blues',
  });
});

it('shows a name with translation syntax literally', () => {
  const displayName = '$t(common:back) {{team}}';

  expect(describeNotification({ kind: 'message', actor: { ...ACTOR, displayName } }).title).toBe(displayName);
});

it('shows general text for a kind from a newer server', () => {
  expect(describeNotification({ kind: 'future_kind' }).title).toBe('Rondo');
});
