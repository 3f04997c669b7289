import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SCORE_PIN_DURATION_MS } from '@rondo/football-rules/social';
import type { MatchSummary } from '../api/endpoints.generated';

export type PinnedMatch = Pick<
  MatchSummary,
  'id' | 'matchVersion' | 'status' | 'score' | 'clockState' | 'halfMinutes' | 'home' | 'away'
>;

export interface ScorePin {
  match: PinnedMatch;
  expiresAt: number;
}

const initialState: { pin: ScorePin | null } = { pin: null };

function toPinnedMatch({
  id,
  matchVersion,
  status,
  score,
  clockState,
  halfMinutes,
  home,
  away,
}: PinnedMatch): PinnedMatch {
  return { id, matchVersion, status, score, clockState, halfMinutes, home, away };
}

/** The one match whose score is pinned as a notification. */
export const scorePinSlice = createSlice({
  name: 'scorePin',
  initialState,
  reducers: {
    scorePinned: (_state, { payload: { match, now } }: PayloadAction<{ match: PinnedMatch; now: number }>) => ({
      pin: { match: toPinnedMatch(match), expiresAt: now + SCORE_PIN_DURATION_MS },
    }),
    scoreUnpinned: () => initialState,
    scoreReceived({ pin }, { payload: match }: PayloadAction<PinnedMatch>) {
      if (pin?.match.id === match.id && match.matchVersion >= pin.match.matchVersion) {
        pin.match = toPinnedMatch(match);
      }
    },
  },
  selectors: { selectScorePin: state => state.pin },
});

export const { scorePinned, scoreUnpinned, scoreReceived } = scorePinSlice.actions;
export const { selectScorePin } = scorePinSlice.selectors;
