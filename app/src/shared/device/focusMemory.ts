/** A phone's own accessibility layer moves focus between screens. */
export function rememberFocus(_screenKey: () => string | undefined): () => void {
  return () => undefined;
}

export function restoreFocus(_screenKey: string | undefined): void {}
