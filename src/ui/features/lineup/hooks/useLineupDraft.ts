import { createEmptyLineup, type Lineup, type Lineups, type Side } from '@rondo/football-rules/lineup';
import type { MatchState } from '@rondo/football-rules/match';
import { useState } from 'react';
import type { ListedPlayer, MatchRoster } from '../../../shared/match';
import { applyEdits, type LineupEdits } from '../model/saveSteps';

export interface LineupDraft {
  edits: LineupEdits;
  /** The saved line-ups with the edits applied. */
  lineups: Lineups;
  /** The match's players, and those added since. */
  players: ListedPlayer[];
  hasChanges: boolean;
  getLineup: (side: Side) => Lineup;
  setLineup: (side: Side, lineup: Lineup, addedPlayers?: readonly ListedPlayer[]) => void;
}

/** Holds unsaved edits. A side that has not been edited follows the match. */
export function useLineupDraft(match: MatchRoster & Pick<MatchState, 'format'>): LineupDraft {
  const [edits, setEdits] = useState<LineupEdits>({});
  const [addedPlayers, setAddedPlayers] = useState<readonly ListedPlayer[]>([]);
  const players = new Map([...addedPlayers, ...match.players].map(player => [player.userId, player]));
  return {
    edits,
    lineups: applyEdits(match.lineups, edits),
    players: [...players.values()],
    hasChanges: Object.keys(edits).length > 0,
    getLineup: side => edits[side] ?? match.lineups[side] ?? createEmptyLineup(match.format),
    setLineup: (side, lineup, newPlayers = []) => {
      setEdits(previousEdits => ({ ...previousEdits, [side]: lineup }));
      setAddedPlayers(previousPlayers => [...previousPlayers, ...newPlayers]);
    },
  };
}
