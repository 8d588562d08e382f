import { lazyScreens, type Feature } from '@/shared/routes';

export const searchFeature: Feature = { screens: lazyScreens(() => import('./screens'), ['Search']) };
