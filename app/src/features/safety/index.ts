import { lazyScreens, type Feature } from '@/shared/routes';

export { dropFromLists } from './services/cachedLists';
export { useSafety } from './containers/useSafety';

export const safetyFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Blocked', 'Reported']),
};
