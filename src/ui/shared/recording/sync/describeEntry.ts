import { formatMinute, getMatchMinute, isOwnGoal, type EventDetails } from '@rondo/football-rules/match';
import type { Match } from '../../../../data/api/endpoints.generated';
import { isCommandEntry, type OutboxEntry } from '../../../../data/outbox/core';
import { i18n } from '../../i18n';
import { findParticipantName, formatEventKind, type EventKind } from '../../match';

const EVENT_COMMAND_KINDS = ['kickOff', 'endFirstHalf', 'startSecondHalf', 'finish', 'abandon', 'recordEvent'];

/** Counts the timeline events among `entries`, so that a goal with two edits is one. */
export function countEvents(entries: readonly OutboxEntry<Match>[]): number {
  return entries.filter(entry => isCommandEntry(entry) && EVENT_COMMAND_KINDS.includes(entry.command.kind)).length;
}

function getKind(details: EventDetails): EventKind {
  switch (details.type) {
    case 'goal':
      return isOwnGoal(details) ? 'ownGoal' : 'goal';
    case 'penalty':
      return details.penaltyResult;
    case 'card':
      return details.cardColour;
    case 'sub':
      return 'sub';
  }
}

function describeDetails(match: Match, details: EventDetails): string {
  const playerName = findParticipantName(match, details.type === 'sub' ? details.onId : details.playerId);
  return `${formatEventKind(getKind(details))} · ${playerName ?? match[details.side].name}`;
}

/** Describes an unsent change from the entry alone, because a refused one is not in the timeline. */
export function describeEntry(match: Match, entry: OutboxEntry<Match>): string {
  if (!isCommandEntry(entry)) {
    return i18n.t(`recording:change.${entry.type}`);
  }
  const { command } = entry;
  if (command.kind === 'recordEvent') {
    const occurredAt = command.occurredAt ?? getMatchMinute({ ...command, addedMinutes: 0 }, match.halfMinutes);
    return `${formatMinute(occurredAt)} ${describeDetails(match, command.details)}`;
  }
  return command.kind === 'editEvent'
    ? i18n.t('recording:change.editEvent', { event: describeDetails(match, command.details) })
    : i18n.t(`recording:change.${command.kind}`);
}
