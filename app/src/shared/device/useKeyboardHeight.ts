import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function keyboardHeight(): number {
  // A browser has no `metrics`, and never calls its keyboard visible.
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Zero while it is closed. Android leaves out the part over its navigation bar. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(onKeyboardChange, keyboardHeight);
}
