import { describeFact, describeSpotlight } from './previewText';

const sides = { home: { name: 'Wick' }, away: { name: 'Rovers' } };

describe('describeSpotlight', () => {
  it.each([
    ['recentGoals', 11, 10, '11 goals in the last 10 matches'],
    ['recentGoals', 1, 1, '1 goal in the last match'],
    ['headToHeadGoals', 3, 2, '3 goals in their last 2 meetings'],
    ['nearGoalHunter', 1, 1, 'One goal from the Goal Hunter badge'],
    ['noHistory', 0, 0, 'No recorded matches yet'],
  ])('words %s with count %i and matchCount %i', (kind, count, matchCount, expected) => {
    expect(describeSpotlight({ kind, count, matchCount })).toBe(expected);
  });
});

describe('describeFact', () => {
  const buildHeadToHeadFact = (homeWinCount, drawCount, awayWinCount) => ({
    kind: 'headToHead',
    homeWinCount,
    drawCount,
    awayWinCount,
  });

  it.each([
    [buildHeadToHeadFact(1, 1, 3), 'Rovers have won 3 of the 5 meetings, and Wick 1.'],
    [buildHeadToHeadFact(1, 1, 0), 'Wick are unbeaten against Rovers, with 1 won out of 2.'],
    [buildHeadToHeadFact(1, 0, 1), 'The sides have one win each from 2 meetings.'],
    [buildHeadToHeadFact(0, 2, 0), 'The 2 meetings so far were draws.'],
    [{ kind: 'lastMeeting', home: 1, away: 4 }, 'Rovers won the last meeting 4–1.'],
    [{ kind: 'lastMeeting', home: 2, away: 2 }, 'The last meeting ended 2–2.'],
    [{ kind: 'goalsScored', side: 'away', count: 0, matchCount: 3 }, 'Rovers haven’t scored in their last 3 matches.'],
  ])('words %j', (fact, expected) => {
    expect(describeFact(fact, sides)).toBe(expected);
  });
});
