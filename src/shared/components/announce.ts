import { AccessibilityInfo, Platform } from 'react-native';

/** For what `aria-live` tells other screen readers: VoiceOver has no live regions. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}
