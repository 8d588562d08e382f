import type { Feature } from '@/shared/routes';

export const menuFeature: Feature = { screens: {} };
