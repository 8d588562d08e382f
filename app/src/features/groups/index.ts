import { lazyScreens, type Feature } from '@/shared/routes';

export const groupsFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Groups', 'GroupDetail', 'CreateGroup']),
};
