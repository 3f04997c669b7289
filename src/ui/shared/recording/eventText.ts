import { buildTimeline, formatMinute, type MatchEvent } from '@rondo/football-rules/match';
import type { Match } from '../../../data/api/endpoints.generated';
import { getErrorCode, getErrorMessage, i18n } from '../i18n';
import { describeEvent, formatEventKind, formatScore, type EventKind } from '../match';

export interface EventSummary {
  /** Null for a period event. */
  kind: EventKind | null;
  /** "18' Yellow card" */
  title: string;
  /** "Tom Reid · Hackney Wick" */
  subtitle: string;
}

export function summarizeEvent(match: Match, event: MatchEvent): EventSummary {
  const entry = buildTimeline(match).find(candidate => candidate.event.id === event.id);
  if (event.type === 'period' || !entry) {
    const title = event.type === 'period' ? i18n.t(`match:event.${event.periodAction}`) : '';
    return { kind: null, title, subtitle: entry ? formatScore(entry.score) : '' };
  }
  const { kind, title: playerName } = describeEvent(match, event, entry);
  return {
    kind,
    title: `${formatMinute(event)} ${formatEventKind(kind)}`.trim(),
    subtitle: [...new Set([playerName, match[event.side].name])].join(' · '),
  };
}

function findConflictingEventId(error: unknown): unknown {
  const { eventId, details } = error as { eventId?: string; details?: { eventId?: string } };
  return eventId ?? details?.eventId;
}

/** Translates a refused change, and names the event that it conflicts with. */
export function getMatchErrorMessage(match: Match, error: unknown): string {
  const code = getErrorCode(error);
  const isConflict = code === 'LATER_EVENT_CONFLICT' || code === 'PLAYER_HAS_EVENTS';
  const event = isConflict ? match.events.find(({ id }) => id === findConflictingEventId(error)) : undefined;
  if (!isConflict || !event) {
    return getErrorMessage(error);
  }
  const { title, subtitle } = summarizeEvent(match, event);
  return i18n.t(`recording:conflict.${code}`, { event: `${title} (${subtitle})` });
}
