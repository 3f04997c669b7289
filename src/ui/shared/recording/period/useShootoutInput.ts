import { getLeadingSide, type Score } from '@rondo/football-rules/match';
import { useState } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { getErrorMessage } from '../../i18n';
import { EMPTY_SHOOTOUT } from './ShootoutFields';

interface ShootoutInput {
  /** Whether `score` is level. */
  isApplicable: boolean;
  /** Null without a shoot-out, and while `score` is not level. */
  value: Score | null;
  isChanged: boolean;
  /** Set after a failed `validate`, for as long as the totals are equal. */
  error: string | undefined;
  setValue: (value: Score | null) => void;
  validate: () => boolean;
}

/** The state of `ShootoutFields` for a match that ends at `score`. */
export function useShootoutInput(match: Match, score: Score): ShootoutInput {
  const [initialTotals] = useState(match.shootout ?? (match.requiresWinner ? EMPTY_SHOOTOUT : null));
  const [totals, setTotals] = useState(initialTotals);
  const [isValidated, setIsValidated] = useState(false);
  const isApplicable = getLeadingSide(score) === null;
  const value = isApplicable ? totals : null;
  const isTied = value !== null && getLeadingSide(value) === null;
  return {
    isApplicable,
    value,
    isChanged: totals?.home !== initialTotals?.home || totals?.away !== initialTotals?.away,
    error: isValidated && isTied ? getErrorMessage({ code: 'SHOOTOUT_TIED' }) : undefined,
    setValue: setTotals,
    validate() {
      setIsValidated(true);
      return !isTied;
    },
  };
}
