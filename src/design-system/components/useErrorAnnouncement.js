import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `errorMessage` on iOS, where `aria-live` has no effect. */
export function useErrorAnnouncement(errorMessage) {
  useEffect(() => {
    if (errorMessage && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(errorMessage, { queue: true });
    }
  }, [errorMessage]);
}
