import { buildTimeline, computePlayerStatistics, formatMinute, type TimelineEntry } from '@rondo/football-rules/match';
import { DAY_MS } from '@rondo/football-rules/time';
import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { CommandRejection } from '../../src/routes/matches/commandSchemas';
import type { Match } from '../../src/routes/matches/schemas';
import { buildMatchCommands, getParticipantId } from './matchCommands';
import { matchesFileSchema, type SourceEvent, type SourceMatch } from './matchesFile';
import type { Check, VerificationApi } from './verificationApi';

function describeSourceEvent(event: SourceEvent): string {
  const shirtNumbers =
    event.type === 'substitution' ? [event.offShirtNumber, event.onShirtNumber] : [event.playerShirtNumber];
  const participantIds = shirtNumbers.map(shirtNumber => getParticipantId(event.side, shirtNumber));
  const label = event.addedMinute > 0 ? `${event.minute}+${event.addedMinute}'` : `${event.minute}'`;
  return [label, event.type, ...participantIds].join(' ');
}

function describeTimelineEntry({ event, ownGoal, secondYellow }: TimelineEntry): string[] {
  const label = formatMinute(event);
  switch (event.type) {
    case 'period':
      return [];
    case 'goal':
      return [`${label} ${ownGoal ? 'own_goal' : 'goal'} ${event.playerId}`];
    case 'penalty':
      return [`${label} penalty ${event.playerId}`];
    case 'card':
      return [`${label} ${secondYellow ? 'second_yellow' : event.cardColour} ${event.playerId}`];
    case 'sub':
      return [`${label} substitution ${event.offId} ${event.onId}`];
  }
}

/** Returns one participant id per event of one of `types`, sorted. */
function listSourcePlayerIds(source: SourceMatch, types: SourceEvent['type'][]): string[] {
  return source.events
    .flatMap(event =>
      event.type !== 'substitution' && types.includes(event.type)
        ? getParticipantId(event.side, event.playerShirtNumber)
        : [],
    )
    .sort();
}

async function replayMatch(api: VerificationApi, source: SourceMatch): Promise<Match> {
  const kickOffTime = new Date(Date.now() - DAY_MS);
  const deviceId = randomUUID();
  const { id } = await api.sendRequest<Match>('POST', '/matches', {
    id: randomUUID(),
    deviceId,
    format: source.format,
    halfMinutes: source.halfMinutes,
    scheduledAt: kickOffTime.toISOString(),
    home: { name: source.home.name },
    away: { name: source.away.name },
  });

  for (const command of buildMatchCommands(source, kickOffTime.getTime())) {
    const batch = { deviceId, recorderEpoch: 1, commands: [command] };
    const { rejection } = await api.sendRequest<{ rejection: CommandRejection | null }>(
      'POST',
      `/matches/${id}/commands`,
      batch,
    );
    if (rejection) {
      throw new Error(`Command ${command.clientSeq} (${command.kind}) was rejected: ${rejection.error.message}`);
    }
  }
  return api.sendRequest<Match>('GET', `/matches/${id}`);
}

async function verifyMatch(api: VerificationApi, source: SourceMatch): Promise<void> {
  const match = await replayMatch(api, source);
  const players = computePlayerStatistics(match);
  deepStrictEqual(
    {
      status: match.status,
      score: match.score,
      shootout: match.shootout,
      timeline: buildTimeline(match).flatMap(describeTimelineEntry),
      scorers: players.flatMap(player => Array<string>(player.goals).fill(player.participantId)).sort(),
      dismissals: players.flatMap(player => (player.sentOff ? player.participantId : [])).sort(),
    },
    {
      status: 'finished',
      score: source.finalScore,
      shootout: source.shootoutScore,
      timeline: source.events.map(describeSourceEvent),
      scorers: listSourcePlayerIds(source, ['goal', 'penalty']),
      dismissals: listSourcePlayerIds(source, ['red', 'second_yellow']),
    },
  );
}

/** A match with extra time is skipped, because the rules have two periods. */
export function listMatchChecks(fileContent: unknown): Check[] {
  return matchesFileSchema
    .parse(fileContent)
    .map(source => ({ name: source.id, isSkipped: source.extraTime, run: api => verifyMatch(api, source) }));
}
