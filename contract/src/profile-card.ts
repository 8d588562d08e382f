import { z } from 'zod';
import { id } from './fields.ts';

export const PROFILE_KINDS = ['personal', 'business'] as const;
export type ProfileKind = (typeof PROFILE_KINDS)[number];

export const AVAILABILITIES = ['freelance', 'full_time', 'not_now'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  freelance: 'Open to freelance',
  full_time: 'Open to full-time',
  not_now: 'Not available now',
};

/** A profile as it appears inside other things: an author, a poster, an applicant. */
export const profileCard = z.object({
  id,
  kind: z.enum(PROFILE_KINDS),
  handle: z.string(),
  displayName: z.string(),
  headline: z.string().nullable(),
  location: z.string().nullable(),
  availability: z.enum(AVAILABILITIES).nullable(),
  avatarUrl: z.url().nullable(),
});
export type ProfileCard = z.infer<typeof profileCard>;
