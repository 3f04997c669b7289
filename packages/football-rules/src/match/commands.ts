import type { Lineup, LineupError, Lineups, Side } from '../lineup';
import { getElapsedSec } from './clock';
import type { EventDetails, MatchMinute, MatchState, MatchStatus, Period, Score } from './types';

export type MatchAction =
  | { kind: 'kickOff'; lineups: Lineups }
  | { kind: 'endFirstHalf' }
  | { kind: 'startSecondHalf' }
  | { kind: 'finish' }
  | { kind: 'abandon' }
  | { kind: 'pauseClock' }
  | { kind: 'resumeClock' }
  | { kind: 'setAddedTime'; addedMinutes: number }
  /** `occurredAt` inserts the event at an earlier minute instead of the time of the command. */
  | { kind: 'recordEvent'; details: EventDetails; occurredAt?: MatchMinute }
  /** `details` replaces the event's details. `occurredAt` also moves the event. */
  | { kind: 'editEvent'; targetEventId: string; details: EventDetails; occurredAt?: MatchMinute }
  | { kind: 'undoEvent'; targetEventId: string }
  | { kind: 'changeLineup'; side: Side; lineup: Lineup | null }
  | { kind: 'recordShootout'; shootout: Score | null }
  /** Finishes the match with `score`, or corrects the score of a finished match. */
  | { kind: 'enterResult'; score: Score; shootout: Score | null }
  /** Replaces a discarded command, so that the sequence has no gap. */
  | { kind: 'noop' };

export interface CommandEnvelope {
  id: string;
  /** Starts at 1 for each `recorderEpoch`. */
  clientSeq: number;
  /** Epoch milliseconds of the tap, corrected to server time. */
  clientTimestamp: number;
  period: Period;
  elapsedSec: number;
}

export type MatchCommand = CommandEnvelope & MatchAction;
export type CommandOfKind<Kind extends MatchAction['kind']> = Extract<MatchCommand, { kind: Kind }>;

export type PlayerErrorCode =
  'PLAYER_NOT_LISTED' | 'PLAYER_NOT_ON_PITCH' | 'PLAYER_ALREADY_ON_PITCH' | 'PLAYER_SENT_OFF' | 'ASSIST_BY_SCORER';

export type MatchError =
  | (LineupError & { side: Side })
  | { code: PlayerErrorCode; participantId: string }
  | { code: 'MATCH_STATUS_INVALID'; status: MatchStatus }
  /** The command would invalidate the event `eventId`. */
  | { code: 'LATER_EVENT_CONFLICT' | 'PLAYER_HAS_EVENTS'; eventId: string }
  | {
      code:
        | 'PERIOD_INVALID'
        | 'MINUTE_INVALID'
        | 'EVENT_NOT_FOUND'
        | 'EVENT_ALREADY_UNDONE'
        | 'EVENT_NOT_EDITABLE'
        | 'EVENT_LIMIT_REACHED'
        | 'SUBSTITUTION_INCOMPLETE'
        | 'REOPEN_WINDOW_EXPIRED'
        | 'REGISTERED_PLAYERS_LOCKED'
        | 'SHOOTOUT_REQUIRED'
        | 'SHOOTOUT_TIED'
        | 'SHOOTOUT_WITHOUT_DRAW';
    };

export type CommandResult = { ok: true; state: MatchState } | { ok: false; error: MatchError };

/** Builds a command, with the period and elapsed time that the clock of `state` shows at `clientTimestamp`. */
export function createMatchCommand(
  state: Pick<MatchState, 'clockState'>,
  action: MatchAction,
  envelope: Pick<CommandEnvelope, 'id' | 'clientSeq' | 'clientTimestamp'>,
): MatchCommand {
  const { clockState } = state;
  return {
    ...action,
    ...envelope,
    period: clockState.period,
    elapsedSec: getElapsedSec(clockState, envelope.clientTimestamp),
  };
}
