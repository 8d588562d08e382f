import {
  APPLICATION_STATUS_LABELS,
  isUndecided,
  type Answer,
  type Application,
  type Decision,
  type RoleProgress,
} from '@creative-network/contract';
import type { IconName, Tone } from '@/shared/components';
import { isolate, plural } from '@/shared/services';

interface Standing {
  label: string;
  tone: Tone;
}

export const LAPSED_LABEL = 'Closed without a decision';

const STATUS_TONES = {
  submitted: 'neutral',
  shortlisted: 'brand',
  hired: 'success',
  rejected: 'neutral',
  withdrawn: 'neutral',
} as const;

/** Where an application stands, in the words of whoever is reading it. */
export function standingOf({ status, side, job, lapsedAt, viewedAt }: Application): Standing {
  if (side === 'poster') {
    if (status === 'submitted')
      return viewedAt ? { label: 'To review', tone: 'neutral' } : { label: 'New', tone: 'warning' };
  } else if (isUndecided(status)) {
    if (!job) return { label: 'Job removed', tone: 'neutral' };
    if (lapsedAt) return { label: LAPSED_LABEL, tone: 'warning' };
    if (status === 'submitted' && viewedAt) return { label: 'Viewed', tone: 'neutral' };
  }
  return { label: APPLICATION_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

export const DECISION_WORDS: Record<Decision, { verb: string; done: string; icon: IconName }> = {
  rejected: { verb: 'Reject', done: 'rejected', icon: 'close-circle-outline' },
  shortlisted: { verb: 'Shortlist', done: 'shortlisted', icon: 'star-outline' },
  hired: { verb: 'Hire', done: 'hired', icon: 'checkmark-circle-outline' },
};

/** Whom a decision is about. One person is named, and several are counted. */
export interface Chosen {
  jobId: string;
  applicationIds: string[];
  name: string;
}

export function chooseOne(jobId: string, { id, applicant }: Application): Chosen {
  return { jobId, applicationIds: [id], name: isolate(applicant.displayName) };
}

export function chooseMany(jobId: string, applicationIds: string[]): Chosen {
  return { jobId, applicationIds, name: plural(applicationIds.length, 'applicant') };
}

export function formatAnswer({ value }: Answer): string {
  if (typeof value === 'string') return value;
  return value ? 'Yes' : 'No';
}

export function applicantCount({ counts }: RoleProgress): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function undecidedCount({ counts }: RoleProgress): number {
  return counts.submitted + counts.shortlisted;
}

/** Closed, and nobody is waiting for an answer. */
export function isFinished(role: RoleProgress): boolean {
  return !role.isOpen && undecidedCount(role) === 0;
}

export function progressOf(role: RoleProgress): string {
  const hired = `${role.counts.hired}/${role.openings} hired`;
  return isFinished(role) ? `${hired} · Finished` : `${hired} · ${undecidedCount(role)} waiting`;
}
