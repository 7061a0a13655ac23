import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` with VoiceOver. iOS ignores `aria-live`, which Android uses instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
