import { lazyScreens, type Feature } from '@/shared/routes';

export { NewProfileFields } from './components/NewProfileFields';
export { ActingAsRow } from './containers/switcher/ActingAsRow';
export { ProfileSwitcherSheet } from './containers/switcher/ProfileSwitcherSheet';
export { useNewProfileForm } from './services/useNewProfileForm';

export const switcherFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['CreateBusinessProfile']),
};
