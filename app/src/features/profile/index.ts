import { lazyScreens, type Feature } from '@/shared/routes';

export const profileFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Profile', 'EditProfile', 'PortfolioProject', 'Viewers']),
};
