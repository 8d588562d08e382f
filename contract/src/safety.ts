import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { profileCard } from './profile-card.ts';
import { optionalText } from './rules/text.ts';

export const REPORT_TARGETS = ['post', 'profile', 'job'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = ['spam', 'scam', 'stolen_work', 'harassment', 'explicit', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReport = z.object({
  clientId,
  targetKind: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: z.enum(REPORT_REASONS, 'Choose a reason').default('other'),
  note: optionalText('Note', LIMITS.comment),
});
export type NewReport = z.infer<typeof newReport>;

export const report = z.object({
  id,
  targetKind: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  createdAt: timestamp,
});
export type Report = z.infer<typeof report>;

/** `owner` is the profile that was reported, or that posted the thing. */
export const listedReport = report.extend({ owner: profileCard });
export type ListedReport = z.infer<typeof listedReport>;

export const block = z.object({ profile: profileCard, createdAt: timestamp });
export type Block = z.infer<typeof block>;

export const safetyEndpoints = endpoints('safety', {
  blockProfile: {
    method: 'PUT',
    path: '/blocks/:profileId',
    summary: 'Block a profile, which ends your connection with it',
  },
  unblockProfile: { method: 'DELETE', path: '/blocks/:profileId', summary: 'Unblock a profile' },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The profiles you blocked, newest first',
    query: pageQuery,
    reply: page(block),
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a post, profile or job to the operator, which hides it from you',
    creates: true,
    body: newReport,
    reply: report,
  },
  listReports: {
    method: 'GET',
    path: '/reports',
    summary: 'The reports of all your profiles, newest first',
    query: pageQuery,
    reply: page(listedReport),
  },
  withdrawReport: {
    method: 'DELETE',
    path: '/reports/:id',
    summary: 'Take back a report, which shows the thing again',
  },
  hidePost: { method: 'PUT', path: '/hidden-posts/:id', summary: 'Mark a post "Not interested"' },
  unhidePost: { method: 'DELETE', path: '/hidden-posts/:id', summary: 'Undo "Not interested"' },
});
