import { AccessibilityInfo } from 'react-native';

export function announce(text: string): void {
  // On iOS an announcement otherwise cuts off the one before it.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
