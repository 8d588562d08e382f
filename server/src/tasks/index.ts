import { dropSignInState } from '../identity/tasks.ts';
import { dropExpiredSessions } from '../modules/accounts/tasks.ts';
import { dropUnusedRankings } from '../modules/discovery/tasks.ts';
import { sweepUploads } from '../modules/media/tasks.ts';
import type { Task } from './task.ts';

export const tasks: Task[] = [dropSignInState, dropExpiredSessions, dropUnusedRankings, sweepUploads];
