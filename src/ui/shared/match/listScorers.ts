import type { Side } from '@rondo/football-rules/lineup';
import { buildTimeline, formatMinute } from '@rondo/football-rules/match';
import { i18n } from '../i18n';
import { findParticipantName, shortenPlayerName } from './matchText';
import type { MatchRecord } from './types';

/** Returns one line for each known scorer of the goals that count for `side`, such as "Okafor 6', 31' (pen)". */
export function listScorers(match: MatchRecord, side: Side): string[] {
  const lines = new Map<string | null, string>();
  for (const { event, scoringSide, ownGoal, penaltyGoal } of buildTimeline(match)) {
    if (scoringSide !== side || !('playerId' in event)) {
      continue;
    }
    const name = findParticipantName(match, event.playerId);
    if (name === null) {
      continue;
    }
    const note = ownGoal ? i18n.t('match:scorer.ownGoal') : penaltyGoal && i18n.t('match:scorer.penalty');
    const goal = [formatMinute(event), note].filter(Boolean).join(' ');
    const line = lines.get(event.playerId);
    lines.set(
      event.playerId,
      line === undefined ? `${shortenPlayerName(name)} ${goal}`.trim() : `${line}, ${goal || shortenPlayerName(name)}`,
    );
  }
  return [...lines.values()];
}
