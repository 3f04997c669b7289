import type { Side } from '@rondo/football-rules/lineup';
import { buildTimeline, formatMinute, type TimelineEntry } from '@rondo/football-rules/match';
import { i18n } from '../i18n';
import { findShortParticipantName } from './matchText';
import type { MatchRecord } from './types';

function formatGoal({ event, ownGoal, penaltyGoal }: TimelineEntry): string {
  const note = ownGoal ? i18n.t('match:scorer.ownGoal') : penaltyGoal && i18n.t('match:scorer.penalty');
  return [formatMinute(event), note].filter(Boolean).join(' ');
}

function formatScorerLine(name: string, goals: TimelineEntry[], maxLength: number): string {
  const line = `${name} ${goals.map(formatGoal).join(', ')}`.trim();
  const hasEveryMinute = goals.every(({ event }) => event.minute !== null);
  if (goals.length === 1 || (hasEveryMinute && line.length <= maxLength)) {
    return line;
  }
  const countLine = i18n.t('match:scorer.goalCount', { name, count: goals.length });
  return goals[0]?.ownGoal ? `${countLine} ${i18n.t('match:scorer.ownGoal')}` : countLine;
}

/**
 * Returns one line for each known scorer of the goals that count for `side`, such as "Okafor 6', 31' (pen)". Goals
 * that lack a minute, or whose line would exceed `maxLength`, are counted instead: "Okafor ×3".
 */
export function listScorers(match: MatchRecord, side: Side, maxLength = Infinity): string[] {
  const goalsByPlayerId = new Map<string | null, TimelineEntry[]>();
  for (const entry of buildTimeline(match)) {
    if (entry.scoringSide === side && 'playerId' in entry.event) {
      const { playerId } = entry.event;
      goalsByPlayerId.set(playerId, [...(goalsByPlayerId.get(playerId) ?? []), entry]);
    }
  }
  return [...goalsByPlayerId].flatMap(([playerId, goals]) => {
    const name = findShortParticipantName(match, playerId);
    return name === null ? [] : formatScorerLine(name, goals, maxLength);
  });
}
