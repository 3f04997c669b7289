import { getOpposingSide, type Side } from '@rondo/football-rules/lineup';
import {
  isOwnGoal,
  type EventDetails,
  type GoalDetails,
  type GoalTag,
  type MatchMinute,
  type PlayEvent,
} from '@rondo/football-rules/match';

export interface EventDraft {
  details: EventDetails;
  /** Null until the event is recorded. */
  eventId: string | null;
  /** The phone's time at the tap that opened the sheet, which is the time of a new event. */
  openedAt: number;
  /** A live event is saved by the tap that completes it. An edit or a correction waits for Save. */
  isLive: boolean;
  /** Set when the user has typed a minute. */
  minuteText?: string;
  /** Set once the user has changed the details or the minute. */
  isChanged?: boolean;
  errorMessage?: string;
}

/** Whether closing the sheet would lose an edit, or the details of a live goal that has no scorer yet. */
export function hasUnsavedInput({ details, eventId, isLive, isChanged = false }: EventDraft): boolean {
  return isChanged && (!isLive || (details.type === 'goal' && eventId === null));
}

export function createEventDetails(type: EventDetails['type'], side: Side): EventDetails {
  switch (type) {
    case 'goal':
      return { type, side, playerId: null, assistId: null, tags: [], golazo: false };
    case 'penalty':
      return { type, side, playerId: null, penaltyResult: 'scored' };
    case 'card':
      return { type, side, playerId: null, cardColour: 'yellow' };
    case 'sub':
      return { type, side, offId: null, onId: null };
  }
}

export function getEventDetails(event: PlayEvent): EventDetails {
  const { id, logIndex, createdAt, minute, addedMinute, undone, ...details } = event;
  return details;
}

/** The goal keeps counting for the same side, so `own_goal` moves it to a player of the other side. */
export function toggleGoalTag(goal: GoalDetails, tag: GoalTag): GoalDetails {
  if (tag === 'own_goal') {
    const tags: GoalTag[] = isOwnGoal(goal) ? [] : [tag];
    return { type: 'goal', side: getOpposingSide(goal.side), playerId: null, assistId: null, tags, golazo: false };
  }
  return { ...goal, tags: goal.tags.includes(tag) ? goal.tags.filter(other => other !== tag) : [...goal.tags, tag] };
}

/** Returns undefined for an empty field, which leaves the minute as it is. */
export function parseMinuteField(text = ''): MatchMinute | 'invalid' | undefined {
  return text.trim() === '' ? undefined : (parseMinute(text) ?? 'invalid');
}

/** Parses "12", "12'" and "45 + 2". Returns null for anything else. */
export function parseMinute(text: string): MatchMinute | null {
  const [, minute, addedMinute = '0'] =
    /^([1-9]\d?)['’]?(?:\+(\d{1,2}))?['’]?$/.exec(text.normalize('NFKC').replace(/\s/g, '')) ?? [];
  return minute === undefined ? null : { minute: Number(minute), addedMinute: Number(addedMinute) };
}
