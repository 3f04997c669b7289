import type { Side } from '@rondo/football-rules/lineup';
import {
  formatMinute,
  getEventKind,
  type EventKind,
  type PlayEvent,
  type TimelineEntry,
} from '@rondo/football-rules/match';
import { i18n } from '../i18n';
import { findParticipantName, findShortParticipantName, formatScore } from './matchText';
import type { MatchRecord } from './types';

export type { EventKind };

/** Every field is a primitive, so that a memoised row can compare it. */
export interface EventDescription {
  kind: EventKind;
  /** The side that a goal counts for, and otherwise the player's side. */
  side: Side;
  minute: string;
  /** The player, or the team when the player is unknown. */
  title: string;
  detail: string;
  /** The running score after a goal. Null when its minute, and so its order among the goals, is unknown. */
  score: string | null;
  undone: boolean;
}

export function formatEventKind(kind: EventKind): string {
  return i18n.t(`match:event.${kind}`);
}

function formatDetail(match: MatchRecord, event: PlayEvent, kind: EventKind): string {
  if (event.undone) {
    return i18n.t('match:event.undone');
  }
  if (event.type === 'sub') {
    const offName = findParticipantName(match, event.offId);
    return offName === null ? formatEventKind(kind) : i18n.t('match:event.subFor', { name: offName });
  }
  if (event.type !== 'goal' || kind === 'ownGoal') {
    return formatEventKind(kind);
  }
  const assistName = findShortParticipantName(match, event.assistId);
  const details: string[] = event.tags.map(tag => i18n.t(`match:tag.${tag}`));
  if (assistName !== null) {
    details.push(i18n.t('match:event.assist', { name: assistName }));
  }
  if (details.length === 0 && kind === 'goal') {
    return formatEventKind(kind);
  }
  return details.join(' · ');
}

/** Describes `event`, which is the event of `entry`. The detail of a golazo omits the word "Golazo". */
export function describeEvent(match: MatchRecord, event: PlayEvent, entry: TimelineEntry): EventDescription {
  const kind = getEventKind(event, entry);
  const playerId = event.type === 'sub' ? event.onId : event.playerId;
  return {
    kind,
    side: entry.scoringSide ?? event.side,
    minute: formatMinute(event),
    title: findParticipantName(match, playerId) ?? match[event.side].name,
    detail: formatDetail(match, event, kind),
    score: entry.scoringSide && event.minute !== null ? formatScore(entry.score) : null,
    undone: event.undone,
  };
}
