import type { PlayerPosition } from '../input';
import type { FormationSlot, MatchFormat } from './types';

export const GOALKEEPER_SLOT = 0;

// A name lists the outfield lines from defence to attack. The first formation of a format is its default.
const FORMATIONS: Record<MatchFormat, readonly [string, ...string[]]> = {
  3: ['1-1', '2-0', '0-2'],
  5: ['1-2-1', '2-2', '2-1-1', '1-1-2', '3-1'],
  7: ['2-3-1', '3-2-1', '3-1-2', '2-2-2', '2-1-3'],
  11: ['4-4-2', '4-3-3', '4-2-3-1', '4-5-1', '3-5-2', '3-4-3', '5-3-2', '5-4-1'],
};

const GOALKEEPER_Y = 0.87;
const DEFENCE_Y = 0.66;
const ATTACK_Y = 0.16;
const MAX_PLAYER_SPACING = 0.32;

export function listFormations(format: MatchFormat): readonly string[] {
  return FORMATIONS[format];
}

export function getDefaultFormation(format: MatchFormat): string {
  return FORMATIONS[format][0];
}

function getLinePosition(lineIndex: number, lineCount: number): PlayerPosition {
  if (lineIndex === 0) {
    return 'DEF';
  }
  return lineIndex === lineCount - 1 ? 'FWD' : 'MID';
}

/** Returns the slots in index order: the goalkeeper, then each line from defence to attack, left to right. */
export function getFormationSlots(formation: string): FormationSlot[] {
  const lineSizes = formation.split('-').map(Number);
  const slots: FormationSlot[] = [{ slot: GOALKEEPER_SLOT, position: 'GK', x: 0.5, y: GOALKEEPER_Y }];

  lineSizes.forEach((lineSize, lineIndex) => {
    const position = getLinePosition(lineIndex, lineSizes.length);
    const y = DEFENCE_Y - ((DEFENCE_Y - ATTACK_Y) * lineIndex) / (lineSizes.length - 1);
    const spacing = Math.min(MAX_PLAYER_SPACING, 1 / lineSize);
    for (let index = 0; index < lineSize; index++) {
      slots.push({ slot: slots.length, position, x: 0.5 + (index - (lineSize - 1) / 2) * spacing, y });
    }
  });
  return slots;
}
