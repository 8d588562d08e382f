import type { Feature } from '@/shared/routes';

export const applicationsFeature: Feature = { screens: {} };
