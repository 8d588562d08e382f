import type { Feature } from '@/shared/routes';
import { CreateBusinessProfileScreen } from './containers/create-business-profile/CreateBusinessProfileScreen';

export { NewProfileFields } from './components/NewProfileFields';
export { ActingAsRow } from './containers/switcher/ActingAsRow';
export { ProfileSwitcherSheet } from './containers/switcher/ProfileSwitcherSheet';
export { useNewProfileForm } from './services/useNewProfileForm';

export const switcherFeature: Feature = { screens: { CreateBusinessProfile: CreateBusinessProfileScreen } };
