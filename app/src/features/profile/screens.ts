export { ProfileScreen as Profile } from './containers/profile/ProfileScreen';
export { EditProfileScreen as EditProfile } from './containers/edit/EditProfileScreen';
export { PortfolioProjectScreen as PortfolioProject } from './containers/project/PortfolioProjectScreen';
export { ViewersScreen as Viewers } from './containers/viewers/ViewersScreen';
