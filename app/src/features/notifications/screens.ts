export { NotificationsScreen as Notifications } from './containers/notifications/NotificationsScreen';
