import { lazyScreens, type Feature } from '@/shared/routes';
import { ChatDelivery } from './services/ChatDelivery';

export const chatFeature: Feature = {
  screens: lazyScreens(() => import('./screens'), ['Inbox', 'Chat']),
  Background: ChatDelivery,
};
