import { create } from 'zustand';
import { hasEndedSession, messageOf } from './apiError';

export interface ToastMessage {
  text: string;
  isError: boolean;
  action?: { label: string; onPress: () => void };
  /** For an action that lapses, such as Undo. */
  durationMs?: number;
}

export const useToast = create<{ current: ToastMessage | null }>(() => ({ current: null }));

export function showToast(text: string, action?: ToastMessage['action'], durationMs?: number): void {
  useToast.setState({ current: { text, isError: false, action, durationMs } });
}

const NEWS_MS = 5_000;

/** For news that nobody asked for. It is brief, and never pushes aside a Retry or an Undo. */
export function offerToast(text: string, action: ToastMessage['action']): void {
  if (!useToast.getState().current) showToast(text, action, NEWS_MS);
}

/** Takes an error, or a sentence of your own. */
export function showError(error: unknown, retry?: () => void): void {
  const text = typeof error === 'string' ? error : messageOf(error);
  useToast.setState({
    current: { text, isError: true, action: retry && { label: 'Retry', onPress: retry } },
  });
}

export function hideToast(): void {
  useToast.setState({ current: null });
}

/** A Retry, Undo or View means nothing once its session has ended. */
export function hideToastWithAction(): void {
  if (useToast.getState().current?.action) hideToast();
}

/** For a write that outlives the card that started it, and so cannot be that component's mutation. */
export function withRetry(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    if (!hasEndedSession(error)) showError(error, () => withRetry(work));
  });
}
