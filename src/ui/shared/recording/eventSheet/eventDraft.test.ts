import { formatMinute, getScoringSide } from '@rondo/football-rules/match';
import fc from 'fast-check';
import { createEventDetails, parseMinute, toggleGoalTag } from './eventDraft';

describe('parseMinute', () => {
  it.each(['45+2', "45+2'", ' 45 + 2 ', '45’+2', '４５＋２'])('reads "%s" as 45+2', text => {
    expect(parseMinute(text)).toEqual({ minute: 45, addedMinute: 2 });
  });

  it.each(['', '0', '-3', '100', '45+', '12.5', '12:30'])('refuses "%s"', text => {
    expect(parseMinute(text)).toBeNull();
  });

  it('reads every minute that the timeline shows', () => {
    const minutes = fc.record({
      minute: fc.integer({ min: 1, max: 90 }),
      addedMinute: fc.integer({ min: 0, max: 99 }),
    });

    fc.assert(
      fc.property(minutes, minute => void expect(parseMinute(formatMinute(minute))).toEqual(minute)),
      { seed: 1 },
    );
  });
});

describe('toggleGoalTag', () => {
  const goal = { ...createEventDetails('goal', 'home'), playerId: 'a', assistId: 'b', tags: ['header'], golazo: true };

  it('moves an own goal to an opponent and keeps the side that it counts for', () => {
    const ownGoal = toggleGoalTag(goal, 'own_goal');

    expect(ownGoal).toMatchObject({ side: 'away', playerId: null, assistId: null, tags: ['own_goal'], golazo: false });
    expect(getScoringSide(ownGoal)).toBe('home');
  });

  it('moves it back when the tag is removed', () => {
    expect(toggleGoalTag(toggleGoalTag(goal, 'own_goal'), 'own_goal')).toEqual(createEventDetails('goal', 'home'));
  });
});
