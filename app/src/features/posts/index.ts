import type { Feature } from '@/shared/routes';

export const postsFeature: Feature = { screens: {} };
