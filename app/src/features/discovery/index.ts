import type { Feature } from '@/shared/routes';

export const discoveryFeature: Feature = { screens: {} };
