import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const usePreference = create(() => ({ reduced: false }));

function remember(reduced: boolean): void {
  usePreference.setState({ reduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export function useReducedMotion(): boolean {
  return usePreference((preference) => preference.reduced);
}
