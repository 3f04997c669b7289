import { listUserIds } from '@rondo/football-rules/lineup';
import { computeScore } from '@rondo/football-rules/match';
import { buildMatch } from '../../../../../dev/testing/matchFixtures';

export * from '../../../../../packages/football-rules/src/match/testing/builders';

/** Returns the API's match for a `TestMatch`, as a viewer gets it. The participant `h5` is named "Player H5". */
export function buildViewedMatch({ state }, overrides = {}) {
  return buildMatch({
    ...state,
    matchVersion: state.events.length + 1,
    score: computeScore(state.events),
    players: listUserIds(state.lineups).map(userId => ({
      userId,
      displayName: `Player ${userId.replace('user-', '').toUpperCase()}`,
      photoUrl: null,
    })),
    permissions: { canEdit: false, editableLineupSides: [] },
    ...overrides,
  });
}
