import type { Feature } from '@/shared/routes';

export const chatFeature: Feature = { screens: {} };
