import type { Feature } from '@/shared/routes';

export const jobsFeature: Feature = { screens: {} };
