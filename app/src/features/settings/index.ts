import type { Feature } from '@/shared/routes';
import { SettingsScreen } from './containers/settings/SettingsScreen';

export const settingsFeature: Feature = { screens: { Settings: SettingsScreen } };
