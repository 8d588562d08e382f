export { CreateBusinessProfileScreen as CreateBusinessProfile } from './containers/create-business-profile/CreateBusinessProfileScreen';
