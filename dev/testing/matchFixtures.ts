import { applyMatchCommand, createMatchCommand } from '@rondo/football-rules/match';
import { createMatchDraft } from '../../src/data/matches/matchDraft';
import { TEST_ACCOUNT } from './testAccount';

export const MATCH_ID = '00000000-0000-4000-8000-0000000000aa';

const SIDE = { teamId: null, shortName: null, colours: null, badgeUrl: null };

/** A scheduled 5v5 match between Reds and Blues, which the test account records. */
export function buildMatch(overrides = {}) {
  const details = {
    format: 5,
    halfMinutes: 20,
    scheduledAt: '2026-05-02T10:00:00.000Z',
    venue: null,
    home: { ...SIDE, name: 'Reds' },
    away: { ...SIDE, name: 'Blues' },
  };
  return { ...createMatchDraft(MATCH_ID, details, TEST_ACCOUNT), matchVersion: 1, detailsVersion: 1, ...overrides };
}

/** `buildMatch`, kicked off now without line-ups. */
export function buildLiveMatch(overrides = {}) {
  const match = buildMatch(overrides);
  const envelope = { id: 'kick-off', clientSeq: 1, clientTimestamp: Date.now() };
  const { state } = applyMatchCommand(
    match,
    createMatchCommand(match, { kind: 'kickOff', lineups: match.lineups }, envelope),
  );
  return { ...state, recorder: { ...match.recorder, lastClientSeq: 1 } };
}
