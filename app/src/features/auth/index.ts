import { lazyScreens, type Feature } from '@/shared/routes';
import { AccountSync } from './containers/AccountSync';

export const authFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Welcome', 'Onboarding']),
  Background: AccountSync,
};
