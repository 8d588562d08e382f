import type { Feature } from '@/shared/routes';

export const settingsFeature: Feature = { screens: {} };
