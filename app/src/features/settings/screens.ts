export { SettingsScreen as Settings } from './containers/settings/SettingsScreen';
