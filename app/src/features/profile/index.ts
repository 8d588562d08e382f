import type { Feature } from '@/shared/routes';
import { EditProfileScreen } from './containers/edit/EditProfileScreen';
import { ProfileScreen } from './containers/profile/ProfileScreen';
import { PortfolioProjectScreen } from './containers/project/PortfolioProjectScreen';
import { ViewersScreen } from './containers/viewers/ViewersScreen';

export const profileFeature: Feature = {
  screens: {
    Profile: ProfileScreen,
    EditProfile: EditProfileScreen,
    PortfolioProject: PortfolioProjectScreen,
    Viewers: ViewersScreen,
  },
};
