import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Asked once at launch, so that whatever mounts later knows before its first frame. */
export const useReducedMotion = create(() => false);

const remember = (reduced: boolean) => useReducedMotion.setState(reduced, true);

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
