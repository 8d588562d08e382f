/** Runs an action for each named key while mounted. Only browsers have the keys. */
export function useKeys(_actions: Record<string, () => void>): void {}
