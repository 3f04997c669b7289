import { computeBadgeProgress, formatBadgeProgress } from './badgeText';

it.each([
  ['goal_hunter', 7, '7 of 10 goals in the last 10 matches', 0.7],
  ['clean_sheet_guardian', 0, '0 of 5 clean sheets in goal or defence', 0],
  ['streak_master', 4, '4 of 5 wins in a row', 0.8],
  ['elite_rating', 1399, '1 point to go', 0.9975],
  ['top_100', 2000, '1,900 places from the global top 100', 0.05],
])('describes a locked %s badge at %d', (kind, currentValue, expectedText, expectedProgress) => {
  expect(formatBadgeProgress({ kind, currentValue })).toBe(expectedText);
  expect(computeBadgeProgress({ kind, currentValue })).toBeCloseTo(expectedProgress, 4);
});
