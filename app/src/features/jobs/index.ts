import { lazyScreens, type Feature } from '@/shared/routes';

export { JobCard } from './containers/card/JobCard';
export { ProfileProjects } from './containers/card/ProfileProjects';

export const jobsFeature: Feature = {
  screens: lazyScreens(
    () => import('./screens'),
    ['Jobs', 'JobForm', 'JobDetail', 'Project', 'MyJobs', 'SavedJobs'],
  ),
};
