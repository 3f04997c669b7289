import { getDefaultFormation, type Lineup, type MatchFormat, type Participant, type Side } from '../../lineup';
import { applyMatchCommand, createMatchState } from '../applyMatchCommand';
import { createMatchCommand, type MatchAction } from '../commands';
import type { CardColour, GoalDetails, MatchSettings, MatchState } from '../types';

export const KICK_OFF_TIME = Date.UTC(2026, 4, 2, 10);

/** Participants are `<prefix>1` upwards: the starters in slot order, then the bench. */
export function buildLineup(prefix: string, format: MatchFormat = 5, benchCount = 2): Lineup {
  const participants = Array.from({ length: format + benchCount }, (_, index): Participant => ({
    participantId: `${prefix}${index + 1}`,
    userId: `user-${prefix}${index + 1}`,
    guestName: null,
    shirtNumber: index + 1,
    starter: index < format,
    slot: index < format ? index : null,
  }));
  return { formation: getDefaultFormation(format), participants };
}

export function buildGoalDetails(side: Side, playerId: string | null, overrides: Partial<GoalDetails> = {}) {
  return { type: 'goal', side, playerId, assistId: null, tags: [], golazo: false, ...overrides } satisfies GoalDetails;
}

export function buildGoal(side: Side, playerId: string | null, overrides: Partial<GoalDetails> = {}): MatchAction {
  return { kind: 'recordEvent', details: buildGoalDetails(side, playerId, overrides) };
}

export function buildCard(side: Side, playerId: string | null, cardColour: CardColour): MatchAction {
  return { kind: 'recordEvent', details: { type: 'card', side, playerId, cardColour } };
}

export function buildSub(side: Side, offId: string | null, onId: string | null): MatchAction {
  return { kind: 'recordEvent', details: { type: 'sub', side, offId, onId } };
}

/** Applies actions to a match under a manual clock. */
export class TestMatch {
  state: MatchState;
  now = KICK_OFF_TIME;
  private clientSeq = 0;

  constructor(settings: Partial<MatchSettings> = {}) {
    this.state = createMatchState({ format: 5, halfMinutes: 45, requiresWinner: false, ...settings });
  }

  advanceClock(minutes: number, seconds = 0) {
    this.now += (minutes * 60 + seconds) * 1000;
  }

  /** Returns the error, or null after applying the action. */
  tryApply(action: MatchAction) {
    this.clientSeq++;
    const envelope = { id: `command-${this.clientSeq}`, clientSeq: this.clientSeq, clientTimestamp: this.now };
    const result = applyMatchCommand(this.state, createMatchCommand(this.state, action, envelope));
    if (!result.ok) {
      return result.error;
    }
    this.state = result.state;
    return null;
  }

  /** Returns the id of the command, which is also the id of the event that it records. */
  apply(action: MatchAction) {
    const error = this.tryApply(action);
    if (error) {
      throw new Error(`${action.kind} was rejected: ${JSON.stringify(error)}`);
    }
    return `command-${this.clientSeq}`;
  }

  getEvent(eventId: string) {
    return this.state.events.find(event => event.id === eventId)!;
  }
}

/** Returns a live 5v5 in 1-2-1: h1 to h5 and a1 to a5 start (GK, DEF, MID, MID, FWD), 6 and 7 are substitutes. */
export function startMatch(settings: Partial<MatchSettings> = {}) {
  const match = new TestMatch(settings);
  match.apply({ kind: 'kickOff', lineups: { home: buildLineup('h'), away: buildLineup('a') } });
  return match;
}
