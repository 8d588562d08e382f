import type { StackParams, TabParams } from './params';

/** Where the server puts the web build. */
export const WEB_ROOT = 'app';

export const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: '',
  Discovery: 'discovery',
  Jobs: 'jobs',
  Notifications: 'notifications',
  Menu: 'menu',
};

export const STACK_PATHS: Record<keyof StackParams, string> = {
  Welcome: 'welcome',
  Onboarding: 'onboarding',
  Settings: 'settings',
  CreateBusinessProfile: 'new-business-profile',

  Composer: 'compose',
  PostDetail: 'posts/:postId',
  PostLikers: 'posts/:postId/likes',
  Saved: 'saved',
  Liked: 'liked',

  Search: 'search',

  Profile: 'profiles/:profileId',
  EditProfile: 'edit-profile',
  PortfolioProject: 'portfolio/:projectId',
  Viewers: 'viewers',
  Network: 'network',
  Blocked: 'blocked',
  Reported: 'reported',

  JobForm: 'post-job',
  JobDetail: 'jobs/:jobId',
  Project: 'projects/:projectId',
  MyJobs: 'my-jobs',
  SavedJobs: 'saved-jobs',
  Applicants: 'jobs/:jobId/applicants',
  Application: 'applications/:applicationId',

  Groups: 'groups',
  GroupDetail: 'groups/:groupId',
  CreateGroup: 'new-group',
  Inbox: 'inbox',
  Chat: 'inbox/:conversationId',
};
