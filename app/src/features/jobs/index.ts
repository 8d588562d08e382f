import type { Feature } from '@/shared/routes';

export { JobCard } from './containers/card/JobCard';
export { ProfileProjects } from './containers/card/ProfileProjects';

export const jobsFeature: Feature = { screens: {} };
