import type { Feature } from '@/shared/routes';

export const authFeature: Feature = { screens: {} };
