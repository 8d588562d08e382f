import type { Feature } from '@/shared/routes';
import { LiveAlerts } from './containers/LiveAlerts';
import { NotificationsScreen } from './containers/notifications/NotificationsScreen';

export const notificationsFeature: Feature = {
  screens: { Notifications: NotificationsScreen },
  Background: LiveAlerts,
};
