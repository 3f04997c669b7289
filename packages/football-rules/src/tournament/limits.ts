import type { PointsRule, TournamentStructure } from './types';

export const TOURNAMENT_NAME_LENGTH = { min: 2, max: 60 } as const;
export const ENTRANT_NAME_LENGTH = { min: 1, max: 40 } as const;
export const TEAM_COUNT_RANGE = { min: 2, max: 64 } as const;
const MIN_GROUP_SIZE = 2;
export const GROUPS_COUNT_RANGE = { min: 1, max: TEAM_COUNT_RANGE.max / MIN_GROUP_SIZE } as const;
export const LEGS_RANGE = { min: 1, max: 2 } as const;
export const POINTS_WIN_RANGE = { min: 1, max: 10 } as const;
export const POINTS_DRAW_RANGE = { min: 0, max: 9 } as const;
export const PITCH_COUNT_RANGE = { min: 1, max: 32 } as const;
export const SLOT_MINUTES_RANGE = { min: 5, max: 240 } as const;
export const DELAY_MINUTES_RANGE = { min: 1, max: 240 } as const;

export function getMaxGroupsCount(teamCount: number): number {
  return Math.floor(teamCount / MIN_GROUP_SIZE);
}

export function validateStructure(
  structure: TournamentStructure,
  teamCount: number,
): 'TOO_FEW_TEAMS' | 'TOO_MANY_TEAMS' | 'TOO_MANY_GROUPS' | null {
  if (teamCount < TEAM_COUNT_RANGE.min) {
    return 'TOO_FEW_TEAMS';
  }
  if (teamCount > TEAM_COUNT_RANGE.max) {
    return 'TOO_MANY_TEAMS';
  }
  const hasUndersizedGroup = structure.format === 'mixed' && structure.groupsCount > getMaxGroupsCount(teamCount);
  return hasUndersizedGroup ? 'TOO_MANY_GROUPS' : null;
}

export function validatePointsRule({ pointsWin, pointsDraw }: PointsRule): 'DRAW_POINTS_NOT_BELOW_WIN' | null {
  return pointsDraw < pointsWin ? null : 'DRAW_POINTS_NOT_BELOW_WIN';
}

/** A slot must hold one half at least, since a match can finish after one period. */
export function validateSlotLength(slotMinutes: number, halfMinutes: number): 'SLOT_SHORTER_THAN_HALF' | null {
  return slotMinutes >= halfMinutes ? null : 'SLOT_SHORTER_THAN_HALF';
}
