export { countUnsent, createAccountStore } from './accountStore';
export * from './amounts';
export { call, type Args } from './apiClient';
export * from './apiError';
export * from './clientId';
export * from './drafts';
export * from './firstScreen';
export * from './afterDrawing';
export * from './format';
export * from './formRetry';
export * from './links';
export { refreshOnFrames } from './liveRefresh';
export { keepOfflineCache } from './offlineCache';
export * from './online';
export { primeCached, queryClient, refreshTopics, updateCached } from './queryCache';
export * from './session';
export {
  activeProfileId,
  sessionToken,
  setProfiles,
  switchProfile,
  useActiveProfile,
  useIsOwnProfile,
  useProfiles,
  useSessionStage,
  type SessionStage,
} from './sessionState';
export * from './share';
export { keepSocketOpen, onFrame, sendFrame } from './socket';
export { hideToast, hideToastWithAction, offerToast, showError, showToast, withRetry } from './toast';
export * from './useApiMutation';
export * from './useApiQuery';
export * from './useUnread';
export * from './useMessageDraft';
