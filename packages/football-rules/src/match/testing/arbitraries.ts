import fc from 'fast-check';
import { removeParticipant, SIDES, type Side } from '../../lineup';
import type { MatchAction } from '../commands';
import { findNewestActiveEvent } from '../eventOrder';
import { CARD_COLOURS, GOAL_TAGS, PENALTY_RESULTS, type EventDetails, type MatchState } from '../types';

/** Builds an action for the current state. The rules may still reject it. */
export type ActionFactory = (state: MatchState) => MatchAction;

function pickParticipantId(state: MatchState, side: Side, index: number) {
  return state.lineups[side]?.participants[index]?.participantId ?? null;
}

function pickEventId(state: MatchState, index: number) {
  return state.events[index % Math.max(1, state.events.length)]?.id ?? 'missing';
}

const detailsFactory = fc
  .record({
    type: fc.constantFrom('goal', 'goal', 'penalty', 'card', 'sub'),
    side: fc.constantFrom(...SIDES),
    firstIndex: fc.nat(7),
    secondIndex: fc.nat(9),
    tags: fc.subarray([...GOAL_TAGS], { maxLength: 1 }),
    golazo: fc.boolean(),
    penaltyResult: fc.constantFrom(...PENALTY_RESULTS),
    cardColour: fc.constantFrom(...CARD_COLOURS),
  })
  .map(({ type, side, firstIndex, secondIndex, tags, golazo, penaltyResult, cardColour }) => {
    return (state: MatchState): EventDetails => {
      const playerId = pickParticipantId(state, side, firstIndex);
      const otherId = pickParticipantId(state, side, secondIndex);
      switch (type) {
        case 'goal':
          return { type, side, playerId, assistId: otherId, tags, golazo };
        case 'penalty':
          return { type, side, playerId, penaltyResult };
        case 'card':
          return { type, side, playerId, cardColour };
        case 'sub':
          return { type, side, offId: playerId, onId: otherId };
      }
    };
  });

const score = fc.record({ home: fc.nat(4), away: fc.nat(4) });
const occurredAt = fc.option(fc.record({ minute: fc.integer({ min: 1, max: 90 }), addedMinute: fc.constant(0) }), {
  nil: undefined,
  freq: 2,
});

const recordEvent = fc.tuple(detailsFactory, occurredAt).map(([createDetails, minute]): ActionFactory => state => ({
  kind: 'recordEvent',
  details: createDetails(state),
  occurredAt: minute,
}));

const editEvent = fc
  .tuple(detailsFactory, occurredAt, fc.nat())
  .map(([createDetails, minute, index]): ActionFactory => state => ({
    kind: 'editEvent',
    targetEventId: pickEventId(state, index),
    details: createDetails(state),
    occurredAt: minute,
  }));

const undoEvent = fc.option(fc.nat(), { freq: 2 }).map((index): ActionFactory => state => ({
  kind: 'undoEvent',
  targetEventId: index === null ? (findNewestActiveEvent(state.events)?.id ?? 'missing') : pickEventId(state, index),
}));

const removePlayer = fc.tuple(fc.constantFrom(...SIDES), fc.nat(6)).map(([side, index]): ActionFactory => state => {
  const lineup = state.lineups[side];
  const participantId = pickParticipantId(state, side, index) ?? '';
  return { kind: 'changeLineup', side, lineup: lineup && removeParticipant(lineup, participantId) };
});

const kickOff = fc.constant<ActionFactory>(state => ({ kind: 'kickOff', lineups: state.lineups }));

const constantAction = fc
  .oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        kind: fc.constantFrom('endFirstHalf', 'startSecondHalf', 'pauseClock', 'resumeClock', 'noop'),
      }),
    },
    { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('finish', 'finish', 'abandon') }) },
    fc.record({ kind: fc.constant('setAddedTime'), addedMinutes: fc.nat(5) }),
    fc.record({ kind: fc.constant('recordShootout'), shootout: fc.option(score) }),
    fc.record({ kind: fc.constant('enterResult'), score, shootout: fc.option(score, { freq: 2 }) }),
  )
  .map((action): ActionFactory => () => ({ ...action }));

export const actionFactory: fc.Arbitrary<ActionFactory> = fc.oneof(
  { weight: 10, arbitrary: recordEvent },
  { weight: 4, arbitrary: constantAction },
  { weight: 3, arbitrary: undoEvent },
  { weight: 2, arbitrary: editEvent },
  removePlayer,
  kickOff,
);
