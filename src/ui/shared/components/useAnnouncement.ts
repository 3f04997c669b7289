import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// `aria-live` cannot replace these hooks: iOS has no live regions, and on Android `Text` ignores the prop.

/** Makes screen readers announce `message` when the caller mounts and when it changes, unless it is null. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Makes screen readers announce each change of `message`, but not its first value. */
export function useChangeAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
