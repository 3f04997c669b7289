import type { MatchEvent, MatchState } from './types';

/** The part of a match that changes during play. */
export interface PlayState extends Pick<MatchState, 'status' | 'clockState' | 'events' | 'shootout'> {
  matchVersion: number;
  /** The `matchVersion` of the last change to anything else, such as a line-up. */
  detailsVersion: number;
}

/** A play state whose `events` replace the earlier state's from `firstEventIndex` onwards. */
export type PlayStateUpdate<State extends PlayState = PlayState> = State & {
  previousVersion: number;
  firstEventIndex: number;
};

function isSameEvent(first: MatchEvent, second: MatchEvent | undefined): boolean {
  return first === second || (second !== undefined && JSON.stringify(first) === JSON.stringify(second));
}

export function createPlayStateUpdate<State extends PlayState>(
  previous: PlayState,
  current: State,
): PlayStateUpdate<State> {
  const changedIndex = current.events.findIndex((event, index) => !isSameEvent(event, previous.events[index]));
  const firstEventIndex = changedIndex === -1 ? current.events.length : changedIndex;
  return {
    previousVersion: previous.matchVersion,
    firstEventIndex,
    ...current,
    events: current.events.slice(firstEventIndex),
  };
}

/** Returns the newer play state, or null when `update` does not follow from `state` and the match must be refetched. */
export function applyPlayStateUpdate(state: PlayState, update: PlayStateUpdate): PlayState | null {
  if (update.previousVersion !== state.matchVersion || update.detailsVersion !== state.detailsVersion) {
    return null;
  }
  const { matchVersion, detailsVersion, status, clockState, shootout } = update;
  const events = [...state.events.slice(0, update.firstEventIndex), ...update.events];
  return { matchVersion, detailsVersion, status, clockState, shootout, events };
}
