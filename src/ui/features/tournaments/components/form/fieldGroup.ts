import type { TournamentFormValues } from '../../tournamentForm';

export interface FieldGroupProps {
  values: TournamentFormValues;
  onChange: (changes: Partial<TournamentFormValues>) => void;
}
