import { lazyScreens, type Feature } from '@/shared/routes';
import { LiveAlerts } from './containers/LiveAlerts';

export const notificationsFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Notifications']),
  Background: LiveAlerts,
};
