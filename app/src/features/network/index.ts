import type { Feature } from '@/shared/routes';

export const networkFeature: Feature = { screens: {} };
