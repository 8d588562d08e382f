import type { Feature } from '@/shared/routes';

export const safetyFeature: Feature = { screens: {} };
