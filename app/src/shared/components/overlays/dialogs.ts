import { create } from 'zustand';
import type { IconName } from '../basics/Icon';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => unknown;
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Dialog =
  | { kind: 'menu'; title: string; actions: MenuAction[] }
  | ({ kind: 'question'; answer: (confirmed: boolean) => void } & Question);

interface DialogState {
  dialog: Dialog | null;
  /** Set while the dialog is leaving: what to do once it has gone. */
  outcome: (() => unknown) | null;
}

export const useDialog = create<DialogState>(() => ({ dialog: null, outcome: null }));

/** Offers a list of actions. Entries that are false are left out. */
export function showMenu(title: string, actions: (MenuAction | false | null | undefined)[]): void {
  const offered = actions.flatMap((action) => action || []);
  useDialog.setState({ dialog: { kind: 'menu', title, actions: offered }, outcome: null });
}

/** Asks before something that is hard to undo. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => {
    useDialog.setState({ dialog: { kind: 'question', answer, ...question }, outcome: null });
  });
}

export function closeThen(outcome: () => unknown): void {
  useDialog.setState({ outcome });
}

/** Closes the open menu or question, if any. A question's answer is then no. */
export function dismissDialog(): void {
  const { dialog, outcome } = useDialog.getState();
  if (dialog && !outcome) closeThen(() => dialog.kind === 'question' && dialog.answer(false));
}
