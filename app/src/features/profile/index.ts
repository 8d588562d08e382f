import type { Feature } from '@/shared/routes';

export const profileFeature: Feature = { screens: {} };
