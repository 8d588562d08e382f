import type { Feature } from '@/shared/routes';
import { BlockedScreen } from './containers/blocked/BlockedScreen';

export { dropFromLists } from './services/cachedLists';
export { useSafety } from './containers/useSafety';

export const safetyFeature: Feature = { screens: { Blocked: BlockedScreen } };
