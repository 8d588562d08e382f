export { JobsScreen as Jobs } from './containers/list/JobsScreen';
export { JobFormScreen as JobForm } from './containers/form/JobFormScreen';
export { JobDetailScreen as JobDetail } from './containers/detail/JobDetailScreen';
export { ProjectScreen as Project } from './containers/project/ProjectScreen';
export { MyJobsScreen as MyJobs } from './containers/my-jobs/MyJobsScreen';
export { SavedJobsScreen as SavedJobs } from './containers/saved/SavedJobsScreen';
