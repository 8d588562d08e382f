import { lazyScreens, type Feature } from '@/shared/routes';

export const menuFeature: Feature = { screens: lazyScreens(() => import('./screens'), ['Menu']) };
