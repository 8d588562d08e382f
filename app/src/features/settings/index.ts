import { lazyScreens, type Feature } from '@/shared/routes';

export const settingsFeature: Feature = { screens: lazyScreens(() => import('./screens'), ['Settings']) };
