import type { Feature } from '@/shared/routes';

export const mediaFeature: Feature = { screens: {} };
