import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { listEligiblePlayers, type GoalTag, type PlayerRole } from '@rondo/football-rules/match';
import type { MatchScript } from './matchScript';

export type Random = () => number;

const GOAL_TAG_CHOICES: GoalTag[][] = [[], [], [], ['header'], ['long_range'], ['free_kick'], ['penalty']];
const CARD_PROBABILITY_PER_MINUTE = 0.012;
const GOLAZO_PROBABILITY = 0.12;

/** A Lehmer generator, so that every seeded database holds the same results. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Prefers attackers, who come first among the eligible players, and never picks the goalkeeper. */
function pickPlayerId(script: MatchScript, side: Side, role: PlayerRole, random: Random): string | null {
  const players = listEligiblePlayers(script.state, side, role).filter(player => player.slot !== 0);
  return players[Math.floor(random() ** 2 * players.length)]?.participantId ?? null;
}

function addRandomGoal(script: MatchScript, playedMinutes: number, side: Side, random: Random): void {
  const tags = GOAL_TAG_CHOICES[Math.floor(random() * GOAL_TAG_CHOICES.length)] ?? [];
  const playerId = pickPlayerId(script, side, 'scorer', random);
  const assistId = pickPlayerId(script, side, 'scorer', random);
  const isSetPiece = tags.includes('penalty') || tags.includes('free_kick');
  script.addGoal(playedMinutes, side, {
    playerId,
    assistId: isSetPiece || assistId === playerId ? null : assistId,
    tags,
    golazo: !tags.includes('penalty') && random() < GOLAZO_PROBABILITY,
  });
}

function addSubstitution(script: MatchScript, playedMinutes: number, side: Side, random: Random): void {
  const offId = pickPlayerId(script, side, 'subOff', random);
  const onId = pickPlayerId(script, side, 'subOn', random);
  script.addAction(playedMinutes, { kind: 'recordEvent', details: { type: 'sub', side, offId, onId } });
}

/** Adds random play to a match that has kicked off, up to `endMinute`. It leaves the final whistle to the caller. */
export function simulatePlay(
  script: MatchScript,
  { expectedGoals, endMinute, random }: { expectedGoals: Record<Side, number>; endMinute: number; random: Random },
): void {
  const { halfMinutes } = script.state;
  for (let minute = 1; minute < endMinute; minute++) {
    if (minute === halfMinutes) {
      script.addAction(minute, { kind: 'endFirstHalf' });
      script.addAction(minute, { kind: 'startSecondHalf' });
    }
    for (const [sideIndex, side] of SIDES.entries()) {
      if (random() < expectedGoals[side] / (2 * halfMinutes)) {
        addRandomGoal(script, minute, side, random);
      } else if (random() < CARD_PROBABILITY_PER_MINUTE) {
        const playerId = pickPlayerId(script, side, 'carded', random);
        script.addAction(minute, {
          kind: 'recordEvent',
          details: { type: 'card', side, playerId, cardColour: 'yellow' },
        });
      } else if (minute === Math.round(1.4 * halfMinutes) + 3 * sideIndex) {
        addSubstitution(script, minute, side, random);
      }
    }
  }
}
