import { useState } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { hasLineup, isLineupShownByDefault } from '../overlay/overlayContent';

/** Line-ups show before kick-off and at half-time. The user's choice overrides that until the match status changes. */
export function useLineupToggle(match: Match): [isShown: boolean, toggle: () => void] {
  const [choice, setChoice] = useState<{ status: Match['status']; isShown: boolean } | null>(null);
  if (choice && choice.status !== match.status) {
    setChoice(null);
  }
  const isShown = hasLineup(match) && (choice?.isShown ?? isLineupShownByDefault(match));
  return [isShown, () => setChoice({ status: match.status, isShown: !isShown })];
}
