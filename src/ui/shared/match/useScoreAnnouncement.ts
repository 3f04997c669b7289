import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { formatScoreLabel } from './matchText';
import type { MatchOverview } from './types';

/** Announces each change of score to screen readers, with haptic feedback. */
export function useScoreAnnouncement(match: MatchOverview, isEnabled = true): void {
  const { haptics } = useDeviceServices();
  const label = formatScoreLabel(match);
  const scoreKey = `${match.score.home}-${match.score.away}`;
  const previousScoreKey = useRef(scoreKey);
  useEffect(() => {
    if (isEnabled && scoreKey !== previousScoreKey.current) {
      AccessibilityInfo.announceForAccessibility(label);
      haptics.trigger('success');
    }
    previousScoreKey.current = scoreKey;
  }, [haptics, isEnabled, label, scoreKey]);
}
