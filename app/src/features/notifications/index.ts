import type { Feature } from '@/shared/routes';

export const notificationsFeature: Feature = { screens: {} };
