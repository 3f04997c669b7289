import { PLAYER_POSITIONS } from '@rondo/football-rules/input';
import { getDefaultFormation, GUEST_NAME_LENGTH, type Lineup, type Side } from '@rondo/football-rules/lineup';
import type { EventDetails, MatchAction, MatchCommand, Period } from '@rondo/football-rules/match';
import { HOUR_MS, SECOND_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import type { SourceEvent, SourceMatch } from './matchesFile';

const PERIOD_INTERVAL_MS = 1.5 * HOUR_MS;

export function getParticipantId(side: Side, shirtNumber: number): string {
  return `${side}-${shirtNumber}`;
}

function buildLineup(match: SourceMatch, side: Side): Lineup {
  const starters = match[side].starters.toSorted(
    (first, second) => PLAYER_POSITIONS.indexOf(first.position) - PLAYER_POSITIONS.indexOf(second.position),
  );
  return {
    formation: getDefaultFormation(match.format),
    participants: [...starters, ...match[side].bench].map(({ name, shirtNumber }, index) => ({
      participantId: getParticipantId(side, shirtNumber),
      userId: null,
      guestName: name.slice(0, GUEST_NAME_LENGTH.max),
      shirtNumber,
      starter: index < starters.length,
      slot: index < starters.length ? index : null,
    })),
  };
}

/** A second yellow is sent as a plain yellow card, so that the rules have to derive the dismissal. */
function toEventDetails(event: SourceEvent): EventDetails {
  const { side } = event;
  if (event.type === 'substitution') {
    const offId = getParticipantId(side, event.offShirtNumber);
    return { type: 'sub', side, offId, onId: getParticipantId(side, event.onShirtNumber) };
  }
  const playerId = getParticipantId(side, event.playerShirtNumber);
  switch (event.type) {
    case 'goal':
    case 'own_goal':
      return {
        type: 'goal',
        side,
        playerId,
        assistId: null,
        tags: event.type === 'goal' ? [] : ['own_goal'],
        golazo: false,
      };
    case 'penalty':
      return { type: 'penalty', side, playerId, penaltyResult: 'scored' };
    default:
      return { type: 'card', side, playerId, cardColour: event.type === 'red' ? 'red' : 'yellow' };
  }
}

function isHalfTimeSubstitution(event: SourceEvent): boolean {
  return event.type === 'substitution' && event.halfTime === true;
}

/** Returns the commands of a recorder who taps in the middle of each event's minute. They carry no minute label. */
export function buildMatchCommands(match: SourceMatch, kickOffTimeMs: number): MatchCommand[] {
  const commands: MatchCommand[] = [];
  let period: Period = 1;
  let elapsedSec = 0;

  function addCommand(action: MatchAction): void {
    const clientTimestamp = kickOffTimeMs + (period - 1) * PERIOD_INTERVAL_MS + elapsedSec * SECOND_MS;
    commands.push({ ...action, id: randomUUID(), clientSeq: commands.length + 1, clientTimestamp, period, elapsedSec });
  }

  function addEvent(event: SourceEvent): void {
    if (event.period === period) {
      elapsedSec = (event.minute + event.addedMinute - (period - 1) * match.halfMinutes) * 60 - 30;
    }
    addCommand({ kind: 'recordEvent', details: toEventDetails(event) });
  }

  function runClockToEndOfHalf(): void {
    elapsedSec = Math.max(elapsedSec, match.halfMinutes * 60);
  }

  const secondHalfEvents = match.events.filter(event => event.period !== 1);
  const firstPlayIndex = secondHalfEvents.findIndex(event => !isHalfTimeSubstitution(event));
  const halfTimeEvents = secondHalfEvents.splice(0, firstPlayIndex === -1 ? secondHalfEvents.length : firstPlayIndex);

  addCommand({ kind: 'kickOff', lineups: { home: buildLineup(match, 'home'), away: buildLineup(match, 'away') } });
  match.events.filter(event => event.period === 1).forEach(addEvent);
  runClockToEndOfHalf();
  addCommand({ kind: 'endFirstHalf' });
  halfTimeEvents.forEach(addEvent);

  period = 2;
  elapsedSec = 0;
  addCommand({ kind: 'startSecondHalf' });
  secondHalfEvents.forEach(addEvent);
  runClockToEndOfHalf();
  if (match.shootoutScore) {
    addCommand({ kind: 'recordShootout', shootout: match.shootoutScore });
  }
  addCommand({ kind: 'finish' });
  return commands;
}
