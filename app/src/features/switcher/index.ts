import type { Feature } from '@/shared/routes';

export const switcherFeature: Feature = { screens: {} };
