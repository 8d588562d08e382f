/** Browsers have no taps as light as a phone's, and a buzz would be worse than none. */
export function tapFeedback(): void {}
