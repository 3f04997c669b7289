import type { TournamentFormValues } from '../../model/tournamentForm';

export interface FieldGroupProps {
  values: TournamentFormValues;
  onChange: (changes: Partial<TournamentFormValues>) => void;
}
