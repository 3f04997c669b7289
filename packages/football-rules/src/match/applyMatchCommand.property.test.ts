import fc from 'fast-check';
import { SIDES } from '../lineup';
import { listEligiblePlayers } from './eligibility';
import { findNewestActiveEvent } from './eventOrder';
import { computePlayerStatistics } from './playerStatistics';
import { replayEvents } from './replay';
import { computeScore, getWinningSide } from './score';
import { actionFactory } from './testing/arbitraries';
import { buildGoal, startMatch, type TestMatch } from './testing/builders';
import { buildTimeline } from './timeline';

const schedule = fc.array(fc.tuple(actionFactory, fc.nat(240)), { maxLength: 60, size: 'max' });

/** Runs `assertMatch` on the match that each random schedule of actions produces. */
function assertForRandomMatches(assertMatch: (match: TestMatch) => void) {
  fc.assert(
    fc.property(schedule, fc.boolean(), (steps, requiresWinner) => {
      const match = startMatch({ requiresWinner });
      for (const [createAction, delaySec] of steps) {
        match.advanceClock(0, delaySec);
        match.tryApply(createAction(match.state));
      }
      assertMatch(match);
    }),
    { seed: 20260502, numRuns: 300 },
  );
}

describe('applyMatchCommand over random schedules', () => {
  it('keeps the active events replayable', () => {
    assertForRandomMatches(({ state }) => expect(replayEvents(state.lineups, state.events).failure).toBeNull());
  });

  it('gives each event a unique id and log index', () => {
    assertForRandomMatches(({ state: { events } }) => {
      expect(new Set(events.map(event => event.id)).size).toBe(events.length);
      expect(new Set(events.map(event => event.logIndex)).size).toBe(events.length);
    });
  });

  it('ends the running score at the match score', () => {
    assertForRandomMatches(({ state }) => {
      expect(buildTimeline(state).at(-1)?.score).toEqual(computeScore(state.events));
    });
  });

  it('never has more players on the pitch than the format allows', () => {
    assertForRandomMatches(({ state }) => {
      for (const side of SIDES) {
        expect(listEligiblePlayers(state, side, 'subOff').length).toBeLessThanOrEqual(state.format);
      }
    });
  });

  it("never credits players with more goals than their side's score", () => {
    assertForRandomMatches(({ state }) => {
      const homePlayers = computePlayerStatistics(state).filter(player => player.side === 'home');
      const goalCount = homePlayers.reduce((sum, player) => sum + player.goals, 0);
      expect(goalCount).toBeLessThanOrEqual(computeScore(state.events).home);
    });
  });

  it('gives every finished knockout match a winner', () => {
    assertForRandomMatches(({ state }) => {
      fc.pre(state.requiresWinner && state.status === 'finished');
      expect(getWinningSide(computeScore(state.events), state.shootout)).not.toBeNull();
    });
  });

  it('accepts a goal by each player that it offers as scorer, and one undo restores the score', () => {
    assertForRandomMatches(match => {
      fc.pre(match.state.status === 'live' || match.state.status === 'halftime');
      const score = computeScore(match.state.events);
      for (const { participantId } of listEligiblePlayers(match.state, 'home', 'scorer')) {
        match.apply(buildGoal('home', participantId));
        match.apply({ kind: 'undoEvent', targetEventId: findNewestActiveEvent(match.state.events)!.id });
      }
      expect(computeScore(match.state.events)).toEqual(score);
    });
  });

  it('does not mutate the state that it is given', () => {
    fc.assert(
      fc.property(schedule, steps => {
        const match = startMatch();
        for (const [createAction] of steps) {
          const { state } = match;
          const serializedState = JSON.stringify(state);
          match.tryApply(createAction(state));
          expect(JSON.stringify(state)).toBe(serializedState);
        }
      }),
      { seed: 20260502, numRuns: 100 },
    );
  });
});
