import { findNewestActiveEvent } from './eventOrder';
import { computeScore, getWinningSide } from './score';
import { buildGoal, buildGoalDetails, buildLineup, startMatch, TestMatch } from './testing/builders';

describe('final whistle', () => {
  it('reopens the match when undone at 10 minutes', () => {
    const match = startMatch();
    const whistleId = match.apply({ kind: 'finish' });
    match.advanceClock(10);
    match.apply({ kind: 'undoEvent', targetEventId: whistleId });

    expect(match.state.status).toBe('live');
  });

  it('cannot be undone after 10 minutes', () => {
    const match = startMatch();
    const whistleId = match.apply({ kind: 'finish' });
    match.advanceClock(10, 1);

    expect(match.tryApply({ kind: 'undoEvent', targetEventId: whistleId })).toEqual({ code: 'REOPEN_WINDOW_EXPIRED' });
  });

  it('returns to half-time when an abandonment at half-time is undone', () => {
    const match = startMatch();
    match.apply({ kind: 'endFirstHalf' });
    match.apply({ kind: 'undoEvent', targetEventId: match.apply({ kind: 'abandon' }) });

    expect(match.state.status).toBe('halftime');
  });

  it('has no third period', () => {
    const match = startMatch();
    match.apply({ kind: 'endFirstHalf' });
    match.apply({ kind: 'startSecondHalf' });

    expect(match.tryApply({ kind: 'endFirstHalf' })).toEqual({ code: 'PERIOD_INVALID' });
  });
});

describe('shoot-out', () => {
  it('is required before a level knockout match can finish', () => {
    expect(startMatch({ requiresWinner: true }).tryApply({ kind: 'finish' })).toEqual({ code: 'SHOOTOUT_REQUIRED' });
  });

  it('decides the winner without changing the score', () => {
    const match = startMatch({ requiresWinner: true });
    match.apply({ kind: 'recordShootout', shootout: { home: 3, away: 4 } });
    match.apply({ kind: 'finish' });

    const score = computeScore(match.state.events);
    expect(score).toEqual({ home: 0, away: 0 });
    expect(getWinningSide(score, match.state.shootout)).toBe('away');
  });

  it('rejects equal totals', () => {
    const error = startMatch().tryApply({ kind: 'recordShootout', shootout: { home: 4, away: 4 } });

    expect(error).toEqual({ code: 'SHOOTOUT_TIED' });
  });

  it('rejects totals when the score is not level', () => {
    const error = new TestMatch().tryApply({
      kind: 'enterResult',
      score: { home: 2, away: 1 },
      shootout: { home: 4, away: 3 },
    });

    expect(error).toEqual({ code: 'SHOOTOUT_WITHOUT_DRAW' });
  });

  it('is cleared when a correction breaks the draw', () => {
    const match = new TestMatch({ requiresWinner: true });
    match.apply({ kind: 'enterResult', score: { home: 1, away: 1 }, shootout: { home: 4, away: 3 } });
    match.apply(buildGoal('away', null));

    expect(match.state.shootout).toBeNull();
  });
});

describe('entering a result', () => {
  it('finishes a scheduled match with goals of unknown scorer and minute', () => {
    const match = new TestMatch();
    match.apply({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });

    expect(match.state.status).toBe('finished');
    expect(match.state.events.filter(event => event.type === 'goal')).toMatchObject([
      { side: 'home', playerId: null, minute: null },
      { side: 'home', playerId: null, minute: null },
      { side: 'away', playerId: null, minute: null },
    ]);
  });

  it('is reversed whole by one undo', () => {
    const match = new TestMatch();
    match.apply({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });
    match.apply({ kind: 'undoEvent', targetEventId: findNewestActiveEvent(match.state.events)!.id });

    expect([match.state.status, computeScore(match.state.events)]).toEqual(['scheduled', { home: 0, away: 0 }]);
  });

  it('lets a substitute be named as the scorer of an entered goal', () => {
    const match = new TestMatch();
    match.apply({ kind: 'changeLineup', side: 'home', lineup: buildLineup('h') });
    match.apply({ kind: 'enterResult', score: { home: 1, away: 0 }, shootout: null });

    const targetEventId = match.state.events[0]!.id;
    expect(match.tryApply({ kind: 'editEvent', targetEventId, details: buildGoalDetails('home', 'h7') })).toBeNull();
  });

  it('removes goals with an unknown scorer first when the score is corrected down', () => {
    const match = startMatch();
    const unknownGoalId = match.apply(buildGoal('home', null));
    match.apply(buildGoal('home', 'h5'));
    match.apply({ kind: 'finish' });
    match.apply({ kind: 'enterResult', score: { home: 1, away: 0 }, shootout: null });

    expect(match.state.events.filter(event => event.undone).map(event => event.id)).toEqual([unknownGoalId]);
  });

  it('finishes an abandoned match', () => {
    const match = startMatch();
    match.apply({ kind: 'abandon' });
    match.apply({ kind: 'enterResult', score: { home: 0, away: 3 }, shootout: null });

    expect([match.state.status, computeScore(match.state.events)]).toEqual(['finished', { home: 0, away: 3 }]);
  });
});
