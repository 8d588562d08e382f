import {
  ART_TYPE_LABELS,
  JOB_TYPE_LABELS,
  type ProjectInput,
  type JobCount,
  type TestTerms,
} from '@creative-network/contract';
import { choicesOf } from '@/shared/components';
import { formatDate, formatTime, plural, toDate, toDay } from '@/shared/services';

const DAY = 86_400_000;
/** From this many days before the end, a card counts down. */
const CLOSING_SOON_DAYS = 3;

export const TEST_TERM_LABELS: Record<TestTerms, string> = {
  none: 'No test work',
  paid: 'A paid test',
  unpaid: 'An unpaid test',
};

export const ART_TYPE_CHOICES = choicesOf(ART_TYPE_LABELS);
export const JOB_TYPE_CHOICES = choicesOf(JOB_TYPE_LABELS);

/** Where and when the work happens. */
export type Setting = Pick<ProjectInput, 'location' | 'remote' | 'startsOn' | 'endsOn'>;

export function describePlace({ location, remote }: Setting): string | null {
  if (!remote) return location || null;
  return location ? `${location} or remote` : 'Remote';
}

export function describeWorkDates({ startsOn, endsOn = null }: Setting): string | null {
  if (startsOn && endsOn) return [...new Set([startsOn, endsOn])].map(formatDate).join(' – ');
  if (startsOn) return `From ${formatDate(startsOn)}`;
  return endsOn && `Until ${formatDate(endsOn)}`;
}

/** A job that closes at midnight reads as 23:59 on its last day, not 00:00 on the next. */
function lastMinute(closesAt: string): string {
  return new Date(Date.parse(closesAt) - 60_000).toISOString();
}

/** "14 Mar 2027, 23:59", in the reader's time zone. */
export function describeClosingTime(closesAt: string): string {
  return `${formatDate(lastMinute(closesAt))}, ${formatTime(lastMinute(closesAt))}`;
}

export function describeClosing(closesAt: string): { label: string; isSoon: boolean } {
  const lastDay = toDay(new Date(lastMinute(closesAt)));
  const days = Math.round((toDate(lastDay).getTime() - toDate(toDay()).getTime()) / DAY);
  if (days < 0 || days > CLOSING_SOON_DAYS) return { label: `Closes ${formatDate(lastDay)}`, isSoon: false };
  return { label: `Closes ${['today', 'tomorrow'][days] ?? `in ${days} days`}`, isSoon: true };
}

export function describeCount({ count, more }: JobCount): string {
  return more ? `${count}+ jobs` : plural(count, 'job');
}
