import { findParticipant, type Side } from '@rondo/football-rules/lineup';
import {
  buildTimeline,
  formatMinute,
  getEventKind,
  type EventKind,
  type GoalTag,
  type PeriodAction,
  type PlayEvent,
  type TimelineEntry,
} from '@rondo/football-rules/match';
import type { Match } from '../matches/schemas';
import { joinDetails } from './liveView';

type TimelineRow =
  | { periodLabel: string }
  | { kind: EventKind; icon: string; side: Side; minute: string; title: string; detail: string; score: string | null };

const EVENT_STYLES: Record<EventKind, [label: string, icon: string]> = {
  goal: ['Goal', 'ball'],
  golazo: ['Golazo', 'golazo'],
  ownGoal: ['Own goal', 'ball'],
  scored: ['Penalty', 'ball'],
  missed: ['Penalty missed', 'missed'],
  saved: ['Penalty saved', 'saved'],
  yellow: ['Yellow card', 'card'],
  secondYellow: ['Second yellow', 'secondCard'],
  red: ['Red card', 'card'],
  sub: ['Substitution', 'sub'],
};

const PERIOD_LABELS: Record<PeriodAction, string> = {
  kick_off: 'Kick-off',
  half_time: 'Half-time',
  second_half: 'Second half',
  full_time: 'Full time',
  abandoned: 'Abandoned',
};

const TAG_LABELS: Partial<Record<GoalTag, string>> = {
  header: 'Header',
  long_range: 'Long range',
  free_kick: 'Free kick',
  penalty: 'Penalty',
};

function findName({ lineups, players }: Match, participantId: string | null): string | null {
  const participant = findParticipant(lineups, participantId);
  if (!participant) {
    return null;
  }
  if (participant.userId !== null) {
    return players.find(player => player.userId === participant.userId)?.displayName ?? 'Deleted player';
  }
  return participant.guestName ?? `Guest ${participant.shirtNumber ?? ''}`.trim();
}

function formatDetail(match: Match, event: PlayEvent, label: string): string {
  if (event.type === 'sub') {
    const offName = findName(match, event.offId);
    return offName === null ? label : `On for ${offName}`;
  }
  if (event.type === 'goal') {
    const assistName = findName(match, event.assistId);
    return joinDetails(label, ...event.tags.map(tag => TAG_LABELS[tag]), assistName && `Assist: ${assistName}`);
  }
  return label;
}

function toTimelineRow(match: Match, entry: TimelineEntry): TimelineRow {
  const { event, score, scoringSide } = entry;
  if (event.type === 'period') {
    return { periodLabel: PERIOD_LABELS[event.periodAction] };
  }
  const kind = getEventKind(event, entry);
  const [label, icon] = EVENT_STYLES[kind];
  return {
    kind,
    icon,
    side: scoringSide ?? event.side,
    minute: formatMinute(event),
    title: findName(match, event.type === 'sub' ? event.onId : event.playerId) ?? match[event.side].name,
    detail: formatDetail(match, event, label),
    // The order of goals without a minute is unknown, so they have no running score.
    score: scoringSide && event.minute !== null ? `${score.home}–${score.away}` : null,
  };
}

/** Returns the events that stand, newest first. */
export function listTimelineRows(match: Match): TimelineRow[] {
  return buildTimeline(match)
    .filter(entry => !entry.event.undone)
    .map(entry => toTimelineRow(match, entry))
    .reverse();
}
