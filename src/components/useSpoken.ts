import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say an error as it appears. A browser does that for the role "alert". */
export function useSpoken(error: string | undefined): void {
  useEffect(() => void (error && AccessibilityInfo.announceForAccessibility(error)), [error]);
}
