import { AccessibilityInfo } from 'react-native';

export type Urgency = 'status' | 'alert';

/** Queued, because VoiceOver would otherwise say only the last of a form's errors. */
export function announce(text: string, _urgency: Urgency): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
