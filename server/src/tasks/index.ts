import { dropSignInState } from '../identity/tasks.ts';
import { purgeDeletedAccounts } from '../modules/accounts/purge.ts';
import { dropExpiredSessions } from '../modules/accounts/tasks.ts';
import { announceLapses, deliverDecisions, remindPosters } from '../modules/applications/tasks.ts';
import { dropUnusedRankings } from '../modules/discovery/tasks.ts';
import { sweepUploads } from '../modules/media/tasks.ts';
import { dropOldViews } from '../modules/profiles/viewers.ts';
import type { Task } from './task.ts';

export const tasks: Task[] = [
  dropSignInState,
  dropExpiredSessions,
  deliverDecisions,
  remindPosters,
  announceLapses,
  purgeDeletedAccounts,
  dropUnusedRankings,
  sweepUploads,
  dropOldViews,
];
