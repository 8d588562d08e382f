import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from './dialogs';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard changes?',
    message: "What you typed hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

/** Asks before leaving a form with changes. Call the result after saving, to leave without the question. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (mayLeave.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((confirmed) => {
      if (!confirmed) return;
      navigation.dispatch(data.action);
      onDiscard?.();
    });
  });
  return () => {
    mayLeave.current = true;
  };
}
