import { NOTIFICATION_TYPES, type Notification, type NotificationType } from '@creative-network/contract';
import { isolate, plural } from '@/shared/services';

/** A sentence in three parts, of which the first and last are set in bold. */
interface Wording {
  who: string;
  did: string;
  what: string;
  /** The start of the post that it is about. */
  quote: string | null;
  tally: string | null;
}

const DECISIONS: Record<string, string> = {
  shortlisted: 'shortlisted you for',
  hired: 'hired you for',
  rejected: 'did not select you for',
};

function phrase({ type, count, detail }: Notification): string {
  const isRepeated = count > 1;
  const phrases: Record<NotificationType, string> = {
    connection_request: 'wants to connect',
    connection_accepted: 'accepted your connection request',
    like: 'liked your post',
    comment: 'commented on your post',
    application: 'applied to',
    applicants_waiting: `${detail === '1' ? 'is' : 'are'} waiting for your answer on`,
    job_changed: `changed ${detail ? `the ${detail} of` : 'the job'}`,
    job_match: 'posted a match for your saved search:',
    job_invite: 'invited you to apply for',
    application_viewed: 'viewed your application for',
    application_status: DECISIONS[detail ?? ''] ?? 'closed without a decision:',
    application_withdrawn: 'withdrew from',
    application_message: `sent ${isRepeated ? `${count} messages` : 'a message'} about`,
    group_invite: 'invited you to join',
    message: isRepeated ? `sent you ${count} messages` : 'sent you a message',
  };
  return phrases[type];
}

/** In these, each repeat is another person. */
const BY_MANY: NotificationType[] = ['like', 'application', 'application_withdrawn'];

function whoDidIt({ type, actor, count, detail }: Notification): string {
  if (type === 'applicants_waiting') return plural(Number(detail), 'applicant');
  if (!actor) return type === 'application_status' ? 'Hiring' : 'Someone';
  const name = isolate(actor.displayName);
  return count > 1 && BY_MANY.includes(type) ? `${name} and ${plural(count - 1, 'other')}` : name;
}

/** Repeats of these may come from several people, so the count stands apart from the sentence. */
function tallyOf({ type, subject, count }: Notification): string | null {
  if (count < 2) return null;
  if (type === 'comment') return `${count} new comments`;
  return type === 'message' && subject ? `${count} new messages` : null;
}

export function wordingOf(notification: Notification): Wording {
  const { type, subject } = notification;
  const { target } = NOTIFICATION_TYPES[type];
  return {
    who: whoDidIt(notification),
    did: type === 'message' && subject ? 'wrote in' : phrase(notification),
    what: target === 'post' ? '' : (subject ?? ''),
    quote: target === 'post' ? subject : null,
    tally: tallyOf(notification),
  };
}

export function sentenceOf(notification: Notification): string {
  const { who, did, what } = wordingOf(notification);
  return `${who} ${did} ${isolate(what)}`.trim();
}
