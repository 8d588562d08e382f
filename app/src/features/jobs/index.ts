import type { Feature } from '@/shared/routes';
import { JobDetailScreen } from './containers/detail/JobDetailScreen';
import { JobFormScreen } from './containers/form/JobFormScreen';
import { JobsScreen } from './containers/list/JobsScreen';
import { MyJobsScreen } from './containers/my-jobs/MyJobsScreen';
import { ProjectScreen } from './containers/project/ProjectScreen';
import { SavedJobsScreen } from './containers/saved/SavedJobsScreen';

export { JobCard } from './containers/card/JobCard';
export { ProfileProjects } from './containers/card/ProfileProjects';

export const jobsFeature: Feature = {
  screens: {
    Jobs: JobsScreen,
    JobForm: JobFormScreen,
    JobDetail: JobDetailScreen,
    Project: ProjectScreen,
    MyJobs: MyJobsScreen,
    SavedJobs: SavedJobsScreen,
  },
};
