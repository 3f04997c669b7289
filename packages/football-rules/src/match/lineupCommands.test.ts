import { removeParticipant } from '../lineup';
import { listUnusedSubstitutes } from './eligibility';
import { buildCard, buildGoal, buildLineup, buildSub, startMatch, TestMatch } from './testing/builders';

function buildRemoval(participantId: string) {
  return { kind: 'changeLineup', side: 'home', lineup: removeParticipant(buildLineup('h'), participantId) } as const;
}

function reopenMatch() {
  const match = startMatch();
  match.apply({ kind: 'undoEvent', targetEventId: match.apply({ kind: 'finish' }) });
  return match;
}

const lateArrival = { kind: 'changeLineup', side: 'home', lineup: buildLineup('h', 5, 3) } as const;

describe('changing a line-up', () => {
  it('lets kick-off override the saved line-ups', () => {
    const match = new TestMatch();
    match.apply({ kind: 'changeLineup', side: 'home', lineup: buildLineup('x') });
    match.apply({ kind: 'kickOff', lineups: { home: buildLineup('h'), away: null } });

    expect(match.state.lineups).toEqual({ home: buildLineup('h'), away: null });
  });

  it('names the side of an invalid line-up at kick-off', () => {
    const error = new TestMatch().tryApply({ kind: 'kickOff', lineups: { home: null, away: buildLineup('a', 5, 6) } });

    expect(error).toMatchObject({ code: 'BENCH_TOO_LARGE', side: 'away' });
  });

  it('adds a late arrival to the bench of a live match', () => {
    const match = startMatch();
    match.apply(lateArrival);

    expect(match.tryApply(buildSub('home', 'h5', 'h8'))).toBeNull();
  });

  it('removes a no-show', () => {
    expect(startMatch().tryApply(buildRemoval('h7'))).toBeNull();
  });

  it('keeps a player who has an event, and names the event', () => {
    const match = startMatch();
    const eventId = match.apply(buildCard('home', 'h7', 'yellow'));

    expect(match.tryApply(buildRemoval('h7'))).toEqual({ code: 'PLAYER_HAS_EVENTS', eventId });
  });

  it('keeps a starter who has scored from becoming a guest', () => {
    const match = startMatch();
    const eventId = match.apply(buildGoal('home', 'h5'));

    expect(match.tryApply(buildRemoval('h5'))).toEqual({ code: 'PLAYER_HAS_EVENTS', eventId });
  });

  it.each([buildRemoval('h7'), lateArrival])('locks the registered players at the final whistle', action => {
    const match = startMatch();
    match.apply({ kind: 'finish' });

    expect(match.tryApply(action)).toEqual({ code: 'REGISTERED_PLAYERS_LOCKED' });
  });

  it('accepts a late arrival in a reopened match', () => {
    expect(reopenMatch().tryApply(lateArrival)).toBeNull();
  });

  it('refuses to remove a registered player from a reopened match', () => {
    expect(reopenMatch().tryApply(buildRemoval('h7'))).toEqual({ code: 'REGISTERED_PLAYERS_LOCKED' });
  });

  it('offers no registered substitute for removal from a reopened match', () => {
    expect(listUnusedSubstitutes(reopenMatch().state, 'home')).toEqual([]);
  });

  it('lists the substitutes who never came on', () => {
    const match = startMatch();
    match.apply(buildSub('home', 'h5', 'h6'));

    expect(listUnusedSubstitutes(match.state, 'home')).toMatchObject([{ participantId: 'h7' }]);
  });
});
