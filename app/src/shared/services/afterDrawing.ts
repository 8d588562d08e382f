/** Ends the present task, so that the answer to a tap is drawn before the cost of starting a request is paid. */
export function afterDrawing(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
