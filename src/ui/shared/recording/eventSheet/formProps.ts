import type { EventDetails } from '@rondo/football-rules/match';
import type { Match } from '../../../../data/api/endpoints.generated';
import type { ChangeEffect } from './useEventEditor';

export interface EventFormProps<Details extends EventDetails> {
  match: Match;
  details: Details;
  /** Undefined for an event that is not recorded yet. */
  eventId: string | undefined;
  onChange: (details: Details, effect?: ChangeEffect) => void;
}
