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

/** Asks before leaving a form that keeps no draft. Call the result after saving, to leave without the question. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (mayLeave.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((confirmed) => confirmed && navigation.dispatch(data.action));
  });
  return () => {
    mayLeave.current = true;
  };
}
