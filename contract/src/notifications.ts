import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { id, page, pageQuery, timestamp } from './fields.ts';
import { profileCard } from './profile-card.ts';
import { requiredText } from './rules/text.ts';

/** The toggles in Settings. */
export const NOTIFICATION_CATEGORIES = [
  'connections',
  'likes',
  'comments',
  'jobs',
  'groups',
  'messages',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Each type's toggle, and the kind of thing that its `targetId` names. */
export const NOTIFICATION_TYPES = {
  connection_request: { category: 'connections', target: 'profile' },
  connection_accepted: { category: 'connections', target: 'profile' },
  like: { category: 'likes', target: 'post' },
  comment: { category: 'comments', target: 'post' },
  application: { category: 'jobs', target: 'job' },
  applicants_waiting: { category: 'jobs', target: 'job' },
  job_changed: { category: 'jobs', target: 'job' },
  job_match: { category: 'jobs', target: 'job' },
  job_invite: { category: 'jobs', target: 'job' },
  application_viewed: { category: 'jobs', target: 'application' },
  application_status: { category: 'jobs', target: 'application' },
  application_withdrawn: { category: 'jobs', target: 'job' },
  application_message: { category: 'jobs', target: 'application' },
  group_invite: { category: 'groups', target: 'group' },
  message: { category: 'messages', target: 'conversation' },
} as const satisfies Record<string, { category: NotificationCategory; target: string }>;
export type NotificationType = keyof typeof NOTIFICATION_TYPES;
export type NotificationTarget = (typeof NOTIFICATION_TYPES)[NotificationType]['target'];

/** Repeats of one type about one target share a row. */
export const notification = z.object({
  id,
  recipientId: id,
  type: z.enum(Object.keys(NOTIFICATION_TYPES) as NotificationType[]),
  /** Who did it last. Null for a reminder. */
  actorId: id.nullable(),
  actor: profileCard.nullable(),
  targetId: id,
  /** The job's title, the group's name, or the start of the post. */
  subject: z.string().nullable(),
  /** The new status for `application_status`; what changed for `job_changed`. */
  detail: z.string().nullable(),
  /** For a like, how many like the post. Otherwise how many times it happened since it was last read. */
  count: z.int(),
  readAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type Notification = z.infer<typeof notification>;

export const badges = z.object({
  profiles: z.array(z.object({ profileId: id, notifications: z.int(), messages: z.int() })),
});
export type Badges = z.infer<typeof badges>;

export const notificationSettings = z.record(z.enum(NOTIFICATION_CATEGORIES), z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const notificationEndpoints = endpoints('notifications', {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    query: pageQuery.extend({ show: z.enum(['all', 'unread']).default('all') }),
    reply: page(notification),
  },
  readNotification: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification read',
  },
  readAllNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all notifications read',
  },
  getBadges: {
    method: 'GET',
    path: '/badges',
    summary: 'Unread notifications and messages for each of your profiles',
    access: 'account',
    reply: badges,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/notification-settings',
    summary: 'Which notifications you get',
    access: 'account',
    reply: notificationSettings,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/notification-settings',
    summary: 'Turn kinds of notification on or off',
    access: 'account',
    body: z.partialRecord(z.enum(NOTIFICATION_CATEGORIES), z.boolean()),
    reply: notificationSettings,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Record this device's push token",
    access: 'account',
    body: z.object({ token: requiredText('Token', 512).max(512), platform: requiredText('Platform', 20) }),
  },
});
