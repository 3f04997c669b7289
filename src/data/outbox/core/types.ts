import type { MatchCommand, MatchState, PlayStateUpdate, Score } from '@rondo/football-rules/match';

/** The fields of the API's match that the outbox reads. */
export interface OutboxMatch extends MatchState {
  id: string;
  matchVersion: number;
  detailsVersion: number;
  recorder: { recorderEpoch: number; lastClientSeq: number };
}

/** The change between two versions of a match, from the socket or from the response to a batch of commands. */
export interface OutboxMatchUpdate extends PlayStateUpdate {
  score: Score;
  lastClientSeq: number;
  lastHeartbeatAt: number | null;
}

export interface CommandEntry<Match> {
  type: 'command';
  id: string;
  recorderEpoch: number;
  command: MatchCommand;
  /** Display data that the command implies, such as the names of newly listed players. */
  changes?: Partial<Match>;
}

export type OutboxEntry<Match> =
  | CommandEntry<Match>
  | { type: 'create'; id: string; url: string; body: object }
  | { type: 'update'; id: string; body: object; changes: Partial<Match> }
  | { type: 'cancel'; id: string };

/** The API's error body, or a rule error. */
export interface OutboxError {
  code: string;
  details?: unknown;
}

export interface Rejection {
  entryId: string;
  error: OutboxError;
}

export interface MatchQueue<Match> {
  /** The newest server state, or a draft with `matchVersion` 0 until the server has the match. */
  match: Match;
  /** Unacknowledged changes, oldest first. */
  entries: OutboxEntry<Match>[];
  /** Sending is paused while this is set. */
  rejection: Rejection | null;
  /** True once the server has acknowledged a cancellation. */
  isCancelled: boolean;
  /** The offset to server time that the current period started with. */
  clockOffsetMs: number | null;
  /** The phone's time at the last change or acknowledgement. */
  updatedAt: number;
}

/** By match id. */
export type MatchQueues<Match> = Readonly<Record<string, MatchQueue<Match>>>;

export interface OutboxStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface OutboxRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  body?: object;
}

/** Resolves with any HTTP response and its parsed JSON body. Rejects when no response arrives. */
export type SendRequest = (request: OutboxRequest) => Promise<{ status: number; body: unknown }>;
