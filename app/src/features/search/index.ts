import type { Feature } from '@/shared/routes';

export const searchFeature: Feature = { screens: {} };
