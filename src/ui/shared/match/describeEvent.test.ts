import { buildTimeline } from '@rondo/football-rules/match';
import { describeEvent } from './describeEvent';
import { listScorers } from './listScorers';
import { buildCard, buildGoal, buildViewedMatch, buildSub, startMatch } from './testing/viewedMatch';

function playMatch(...actions) {
  const testMatch = startMatch();
  for (const action of actions) {
    testMatch.advanceClock(5);
    testMatch.apply(action);
  }
  return buildViewedMatch(testMatch);
}

function describeLastEvent(match) {
  const entry = buildTimeline(match).at(-1);
  return describeEvent(match, entry.event, entry);
}

describe('describeEvent', () => {
  it('gives a goal its scorer, running score, tags and assist', () => {
    const match = playMatch(buildGoal('home', 'h5', { tags: ['header'], assistId: 'h3' }));

    expect(describeLastEvent(match)).toMatchObject({
      minute: "6'",
      title: 'Player H5',
      score: '1–0',
      detail: 'Header · Assist: H3',
    });
  });

  it('shows an own goal on the side that it counts for', () => {
    const match = playMatch(buildGoal('home', 'h2', { tags: ['own_goal'] }));

    expect(describeLastEvent(match)).toMatchObject({ kind: 'ownGoal', side: 'away', title: 'Player H2' });
  });

  it('gives no running score to a goal whose minute is unknown', () => {
    const match = playMatch(buildGoal('home', null));
    const events = match.events.map(event => ({ ...event, minute: null }));

    expect(describeLastEvent({ ...match, events }).score).toBeNull();
  });

  it('names the team when the scorer is unknown', () => {
    expect(describeLastEvent(playMatch(buildGoal('away', null))).title).toBe('Blues');
  });

  it('distinguishes a second yellow card', () => {
    const match = playMatch(buildCard('home', 'h2', 'yellow'), buildCard('home', 'h2', 'yellow'));

    expect(describeLastEvent(match).detail).toBe('Second yellow');
  });

  it('titles a substitution with the player who comes on', () => {
    expect(describeLastEvent(playMatch(buildSub('home', 'h5', 'h6')))).toMatchObject({
      title: 'Player H6',
      detail: 'for Player H5',
    });
  });

  it('names a deleted account "Deleted player"', () => {
    const match = { ...playMatch(buildGoal('home', 'h5')), players: [{ userId: 'user-h5', displayName: null }] };

    expect(describeLastEvent(match).title).toBe('Deleted player');
  });
});

describe('listScorers', () => {
  it('puts a player’s goals on one line and marks penalties and own goals', () => {
    const match = playMatch(
      buildGoal('home', 'h5'),
      buildGoal('away', 'a2', { tags: ['own_goal'] }),
      buildGoal('home', 'h5', { tags: ['penalty'] }),
    );

    expect(listScorers(match, 'home')).toEqual(["H5 6', 16' (pen)", "A2 11' (og)"]);
  });

  it('counts the goals of a player whose minutes are unknown', () => {
    const match = playMatch(buildGoal('home', 'h5'), buildGoal('home', 'h5'));
    const events = match.events.map(event => ({ ...event, minute: null }));

    expect(listScorers({ ...match, events }, 'home')).toEqual(['H5 ×2']);
  });

  it('counts the goals of a line that is longer than maxLength', () => {
    const match = playMatch(buildGoal('home', 'h5'), buildGoal('home', 'h5'), buildGoal('home', 'h5'));

    expect(listScorers(match, 'home', 10)).toEqual(['H5 ×3']);
  });

  it('gives the full name of a scorer who shares a surname with a teammate', () => {
    const players = [
      { userId: 'user-h4', displayName: 'Gary Neville' },
      { userId: 'user-h5', displayName: 'Phil Neville' },
    ];

    expect(listScorers({ ...playMatch(buildGoal('home', 'h5')), players }, 'home')).toEqual(["Phil Neville 6'"]);
  });

  it('omits an undone goal', () => {
    const match = playMatch(buildGoal('home', 'h5'), { kind: 'undoEvent', targetEventId: 'command-2' });

    expect(listScorers(match, 'home')).toEqual([]);
  });
});
