import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a text that appears in a view whose role is `alert` or `status`. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}

/** Has a screen reader say a text that is not on screen. A newer one cuts it short. */
export function Announcement({ text }: { text: string }): ReactNode {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
