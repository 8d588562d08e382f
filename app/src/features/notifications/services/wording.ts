import type { Notification, NotificationType } from '@creative-network/contract';
import { isolate, plural } from '@/shared/services';

/** A sentence in three parts, of which the first and last are set in bold. */
export interface Wording {
  who: string;
  did: string;
  what: string;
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
    comment: isRepeated ? `wrote the latest of ${count} new comments on your post` : 'commented on your post',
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

export function wordingOf(notification: Notification): Wording {
  const { type, subject, count } = notification;
  const who = whoDidIt(notification);
  const did = phrase(notification);
  if (type === 'like' || type === 'comment')
    return { who, did: subject ? `${did} “${isolate(subject)}”` : did, what: '' };
  if (type === 'message' && subject) {
    return { who, did: count > 1 ? `wrote the latest of ${count} messages in` : 'wrote in', what: subject };
  }
  return { who, did, what: type.startsWith('connection') ? '' : (subject ?? '') };
}

export function sentenceOf(notification: Notification): string {
  const { who, did, what } = wordingOf(notification);
  return `${who} ${did} ${isolate(what)}`.trim();
}
