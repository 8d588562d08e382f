export { tapFeedback } from './haptics';
export { useReducedMotion } from './useReducedMotion';
export { useKeyboardHeight } from './useKeyboardHeight';
export { sendOnEnter } from './enterKey';
export { deviceKey } from './deviceKey';
export { rememberFocus, restoreFocus } from './focusMemory';
export { keepAppOnDevice } from './appFiles';
