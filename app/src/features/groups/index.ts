import type { Feature } from '@/shared/routes';

export const groupsFeature: Feature = { screens: {} };
