import { listEligiblePlayers } from './eligibility';
import { findNewestActiveEvent } from './eventOrder';
import { MAX_EVENT_COUNT } from './limits';
import { computeScore } from './score';
import { buildCard, buildGoal, buildGoalDetails, buildSub, startMatch, TestMatch } from './testing/builders';
import { buildTimeline } from './timeline';

function listEligibleIds(...parameters: Parameters<typeof listEligiblePlayers>) {
  return listEligiblePlayers(...parameters).map(participant => participant.participantId);
}

describe('recording events', () => {
  it('credits an own goal to the opposing side, without assist or golazo', () => {
    const match = startMatch();
    const eventId = match.apply(buildGoal('home', 'h2', { tags: ['own_goal'], assistId: 'h3', golazo: true }));

    expect(computeScore(match.state.events)).toEqual({ home: 0, away: 1 });
    expect(match.getEvent(eventId)).toMatchObject({ assistId: null, golazo: false });
  });

  it.each([
    ['scored', 1],
    ['missed', 0],
    ['saved', 0],
  ] as const)('counts a %s penalty as %i goals', (penaltyResult, goalCount) => {
    const match = startMatch();
    match.apply({ kind: 'recordEvent', details: { type: 'penalty', side: 'away', playerId: 'a5', penaltyResult } });

    expect(computeScore(match.state.events).away).toBe(goalCount);
  });

  it('rejects a goal by a player who is substituted off', () => {
    const match = startMatch();
    match.apply(buildSub('home', 'h5', 'h6'));

    expect(match.tryApply(buildGoal('home', 'h5'))).toEqual({ code: 'PLAYER_NOT_ON_PITCH', participantId: 'h5' });
  });

  it('accepts a goal by a player who went off and came back on', () => {
    const match = startMatch();
    match.apply(buildSub('home', 'h5', 'h6'));
    match.apply(buildSub('home', 'h4', 'h5'));

    expect(match.tryApply(buildGoal('home', 'h5'))).toBeNull();
  });

  it.each([
    ['PLAYER_NOT_LISTED', buildGoal('home', 'a5')],
    ['ASSIST_BY_SCORER', buildGoal('home', 'h5', { assistId: 'h5' })],
    ['PLAYER_NOT_ON_PITCH', buildGoal('home', 'h5', { assistId: 'h6' })],
    ['PLAYER_ALREADY_ON_PITCH', buildSub('home', 'h5', 'h4')],
    ['SUBSTITUTION_INCOMPLETE', buildSub('home', 'h5', null)],
  ])('rejects an event with %s', (code, action) => {
    expect(startMatch().tryApply(action)).toMatchObject({ code });
  });

  it('rejects an event before kick-off', () => {
    expect(new TestMatch().tryApply(buildGoal('home', null))).toMatchObject({ code: 'MATCH_STATUS_INVALID' });
  });

  it('accepts events without players for a side with no line-up', () => {
    const match = new TestMatch();
    match.apply({ kind: 'kickOff', lineups: { home: null, away: null } });

    const actions = [buildGoal('away', null), buildCard('away', null, 'red'), buildSub('away', null, null)];
    expect(actions.map(action => match.tryApply(action))).toEqual([null, null, null]);
  });

  it('lists a goal entered at half-time before the end of the half', () => {
    const match = startMatch();
    match.apply({ kind: 'endFirstHalf' });
    match.apply(buildGoal('home', 'h5'));

    expect(buildTimeline(match.state).at(-1)).toMatchObject({ event: { type: 'period' }, score: { home: 1 } });
  });

  it('validates an event at an earlier minute against the players on the pitch at that minute', () => {
    const match = startMatch();
    match.advanceClock(20);
    match.apply(buildSub('home', 'h5', 'h6'));
    const occurredAt = { minute: 10, addedMinute: 0 };

    const eventId = match.apply({ kind: 'recordEvent', details: buildGoalDetails('home', 'h5'), occurredAt });

    expect(match.state.events.map(event => event.minute)).toEqual([1, 10, 21]);
    expect(findNewestActiveEvent(match.state.events)?.id).toBe(eventId);
  });

  it('rejects a minute that the running clock has not reached', () => {
    const occurredAt = { minute: 10, addedMinute: 0 };

    const error = startMatch().tryApply({ kind: 'recordEvent', details: buildGoalDetails('home', 'h5'), occurredAt });

    expect(error).toEqual({ code: 'MINUTE_INVALID' });
  });

  it.each([
    { minute: 50, addedMinute: 0 },
    { minute: 10, addedMinute: 2 },
  ])('rejects the minute %j in the first half', occurredAt => {
    const error = startMatch().tryApply({ kind: 'recordEvent', details: buildGoalDetails('home', 'h5'), occurredAt });

    expect(error).toEqual({ code: 'MINUTE_INVALID' });
  });

  it('rejects events past the limit, and still accepts the final whistle', () => {
    const match = startMatch();
    while (match.state.events.length < MAX_EVENT_COUNT) {
      match.apply(buildGoal('home', null));
    }

    expect(match.tryApply(buildGoal('home', null))).toEqual({ code: 'EVENT_LIMIT_REACHED' });
    expect(match.tryApply({ kind: 'finish' })).toBeNull();
  });
});

describe('cards', () => {
  it('derives a red from a second yellow', () => {
    const match = startMatch();
    match.apply(buildCard('home', 'h2', 'yellow'));
    match.apply(buildCard('home', 'h2', 'yellow'));

    expect(buildTimeline(match.state).map(entry => entry.secondYellow)).toEqual([false, false, true]);
    expect(listEligibleIds(match.state, 'home', 'scorer')).toEqual(['h5', 'h4', 'h3', 'h1']);
  });

  it('restores the player with one undo of the second yellow', () => {
    const match = startMatch();
    match.apply(buildCard('home', 'h2', 'yellow'));
    match.apply({ kind: 'undoEvent', targetEventId: match.apply(buildCard('home', 'h2', 'yellow')) });

    expect(match.tryApply(buildGoal('home', 'h2'))).toBeNull();
  });

  it('neither replaces nor readmits a sent-off player', () => {
    const match = startMatch();
    match.apply(buildCard('home', 'h2', 'red'));

    expect(match.tryApply(buildSub('home', 'h2', 'h6'))).toMatchObject({ code: 'PLAYER_SENT_OFF' });
    expect(match.tryApply(buildSub('home', 'h3', 'h2'))).toMatchObject({ code: 'PLAYER_SENT_OFF' });
  });

  it('keeps a substitute who is sent off on the bench from coming on', () => {
    const match = startMatch();
    match.apply(buildCard('home', 'h6', 'red'));

    expect(listEligibleIds(match.state, 'home', 'subOn')).toEqual(['h7']);
  });
});

describe('editing and undoing events', () => {
  it('undoes the newest active event repeatedly, back to a scheduled match', () => {
    const match = startMatch();
    match.apply(buildGoal('home', 'h5'));
    match.apply(buildGoal('away', 'a5'));

    const states = [1, 2, 3].map(() => {
      match.apply({ kind: 'undoEvent', targetEventId: findNewestActiveEvent(match.state.events)!.id });
      return [match.state.status, computeScore(match.state.events)];
    });

    expect(states).toEqual([
      ['live', { home: 1, away: 0 }],
      ['live', { home: 0, away: 0 }],
      ['scheduled', { home: 0, away: 0 }],
    ]);
  });

  it('names the later event that an undo would invalidate', () => {
    const match = startMatch();
    const subId = match.apply(buildSub('home', 'h5', 'h6'));
    const goalId = match.apply(buildGoal('home', 'h6'));

    expect(match.tryApply({ kind: 'undoEvent', targetEventId: subId })).toEqual({
      code: 'LATER_EVENT_CONFLICT',
      eventId: goalId,
    });
  });

  it('fills in an unknown scorer from the players who were on the pitch at the time', () => {
    const match = startMatch();
    const goalId = match.apply(buildGoal('home', null));
    match.apply(buildSub('home', 'h5', 'h6'));

    expect(listEligibleIds(match.state, 'home', 'scorer', goalId)).toEqual(['h5', 'h4', 'h3', 'h2', 'h1']);
    match.apply({ kind: 'editEvent', targetEventId: goalId, details: buildGoalDetails('home', 'h5') });
    expect(match.getEvent(goalId)).toMatchObject({ playerId: 'h5' });
  });

  it('rejects a second undo of the same event', () => {
    const match = startMatch();
    const undo = { kind: 'undoEvent', targetEventId: match.apply(buildGoal('home', 'h5')) } as const;
    match.apply(undo);

    expect(match.tryApply(undo)).toEqual({ code: 'EVENT_ALREADY_UNDONE' });
  });
});
