import { listUserIds } from '@rondo/football-rules/lineup';
import { computeScore } from '@rondo/football-rules/match';
import { createMatchDraft } from '../../../../data/matches/matchDraft';

export * from '../../../../../packages/football-rules/src/match/testing/builders';

export const MATCH_ID = '00000000-0000-4000-8000-0000000000aa';

const buildSide = name => ({ teamId: null, name, shortName: null, colours: null, badgeUrl: null });

/** Returns the API's match for a `TestMatch`, as a viewer gets it. The participant `h5` is named "Player H5". */
export function buildMatch({ state, now }, overrides = {}) {
  const details = {
    ...state,
    scheduledAt: new Date(now).toISOString(),
    venue: null,
    home: buildSide('Reds'),
    away: buildSide('Blues'),
  };
  const draft = createMatchDraft(MATCH_ID, details, { id: 'recorder', displayName: 'Recorder' });
  return {
    ...draft,
    ...state,
    matchVersion: state.events.length + 1,
    score: computeScore(state.events),
    players: listUserIds(state.lineups).map(userId => ({
      userId,
      displayName: `Player ${userId.replace('user-', '').toUpperCase()}`,
      photoUrl: null,
    })),
    permissions: { editableLineupSides: [] },
    ...overrides,
  };
}
