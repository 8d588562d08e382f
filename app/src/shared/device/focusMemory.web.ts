const lastFocused = new Map<string | undefined, HTMLElement>();

/** Notes which control has the keyboard on each screen. Returns the function that stops it. */
export function rememberFocus(screenKey: () => string | undefined): () => void {
  function note({ target }: FocusEvent): void {
    if (target instanceof HTMLElement && !target.closest('[aria-modal]'))
      lastFocused.set(screenKey(), target);
  }
  document.addEventListener('focusin', note);
  return () => document.removeEventListener('focusin', note);
}

/** Puts the keyboard back where it was on a screen, so that Back does not send it to the top of a long list. */
export function restoreFocus(screenKey: string | undefined): void {
  for (const [key, control] of lastFocused) if (!control.isConnected) lastFocused.delete(key);
  // The screen takes focus only once it is drawn again.
  requestAnimationFrame(() => lastFocused.get(screenKey)?.focus({ preventScroll: true }));
}
