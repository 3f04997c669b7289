import { listUserIds, SIDES, type Lineup, type Lineups, type Side } from '@rondo/football-rules/lineup';

export type LineupEdits = Partial<Record<Side, Lineup>>;

export interface SaveStep {
  side: Side;
  lineup: Lineup | null;
}

/** A side whose players have all been removed has no line-up. */
export function applyEdits(savedLineups: Lineups, edits: LineupEdits): Lineups {
  const lineups = { ...savedLineups };
  for (const side of SIDES) {
    const edit = edits[side];
    if (edit) {
      lineups[side] = edit.participants.length > 0 ? edit : null;
    }
  }
  return lineups;
}

function takesOpposingPlayer(side: Side, lineups: Lineups, savedLineups: Lineups): boolean {
  const opposingUserIds = listUserIds({ ...savedLineups, [side]: null });
  return lineups[side]?.participants.some(({ userId }) => userId !== null && opposingUserIds.includes(userId)) ?? false;
}

/**
 * Line-ups are saved one side at a time, and no player may be on both sides in between. A side that gives up a player
 * is therefore saved first; when the sides exchange players, the away side is cleared first.
 */
export function planSaveSteps(savedLineups: Lineups, edits: LineupEdits): SaveStep[] {
  const lineups = applyEdits(savedLineups, edits);
  const steps = SIDES.filter(side => lineups[side] !== savedLineups[side]).map(side => ({
    side,
    lineup: lineups[side],
  }));
  if (!takesOpposingPlayer('home', lineups, savedLineups)) {
    return steps;
  }
  return takesOpposingPlayer('away', lineups, savedLineups)
    ? [{ side: 'away', lineup: null }, ...steps]
    : steps.reverse();
}
