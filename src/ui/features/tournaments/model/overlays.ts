import type { Entrant, Fixture, Tournament } from '../../../../data/api/endpoints.generated';

/** The sheet that is open over a tournament. */
export type Overlay =
  | { kind: 'menu' | 'rename' | 'delay' | 'teams' | 'seeding' }
  | { kind: 'fixture' | 'result' | 'recorder'; fixture: Fixture }
  | { kind: 'entrant' | 'withdrawal'; entrant: Entrant }
  | { kind: 'tie'; entrantIds: string[] };

export interface TournamentViewProps {
  tournament: Tournament;
  openOverlay: (overlay: Overlay) => void;
}

export interface TournamentSheetProps extends TournamentViewProps {
  overlay: Overlay | null;
  onClose: () => void;
}

/** Returns undefined where the entrant's sheet would have no action for this viewer. */
export function getEntrantPressHandler(
  { tournament, openOverlay }: TournamentViewProps,
  entrant: Entrant,
): (() => void) | undefined {
  const canChangeWithdrawal = tournament.status === 'running' || entrant.withdrawalPolicy !== null;
  const hasAction = entrant.teamId !== null || (tournament.isOrganiser && canChangeWithdrawal);
  return hasAction ? () => openOverlay({ kind: 'entrant', entrant }) : undefined;
}
