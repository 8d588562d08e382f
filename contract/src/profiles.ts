import { z } from 'zod';
import { relationship } from './connections.ts';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { AVAILABILITIES, PROFILE_KINDS, profileCard } from './profile-card.ts';
import { disciplines } from './rules/disciplines.ts';
import { handle } from './rules/handle.ts';
import { webLink } from './rules/link.ts';
import { amount, currencyCode, placesProblem } from './rules/money.ts';
import { BUDGET_PERIODS } from './rules/pay.ts';
import { optionalText, requiredText } from './rules/text.ts';

export const LINK_LIMIT = 5;
/** How far back Viewers goes. */
export const VIEWER_DAYS = 90;

const rate = z.object({
  amount: amount.gt(0, 'A rate must be more than 0'),
  currency: currencyCode,
  period: z.enum(BUDGET_PERIODS, 'Choose what the rate is for'),
});

const exactRate = rate.superRefine((given, context) => {
  const message = placesProblem(given.amount, given.currency);
  if (message) context.addIssue({ code: 'custom', path: ['amount'], message });
});

/** What is left out stays as it is, and null clears. */
export const profileChanges = z.object({
  handle: handle.optional(),
  displayName: requiredText('Name', LIMITS.name).optional(),
  headline: optionalText('Headline', LIMITS.headline),
  bio: optionalText('Bio', LIMITS.bio),
  location: optionalText('Location', LIMITS.location),
  disciplines: disciplines.optional(),
  links: z
    .array(webLink)
    .max(LINK_LIMIT, `Add at most ${LINK_LIMIT} links`)
    .overwrite((links) => [...new Set(links)])
    .optional(),
  availability: z.enum(AVAILABILITIES).nullish(),
  rate: exactRate.nullish(),
  avatarMediaId: id.nullish(),
  coverMediaId: id.nullish(),
});
export type ProfileChanges = z.infer<typeof profileChanges>;

export const newProfile = profileChanges.extend({
  clientId,
  kind: z.enum(PROFILE_KINDS).default('personal'),
  handle,
  displayName: profileChanges.shape.displayName.unwrap(),
  disciplines: disciplines.default([]),
});
export type NewProfile = z.infer<typeof newProfile>;

export const profile = profileCard.extend({
  bio: z.string().nullable(),
  disciplines: z.array(z.string()),
  links: z.array(z.string()),
  rate: z.object({ amount: z.number(), currency: z.string(), period: z.enum(BUDGET_PERIODS) }).nullable(),
  coverUrl: z.url().nullable(),
  createdAt: timestamp,
  relationship,
  /** Posts in private groups count for nothing here. */
  counts: z.object({
    /** Portfolio projects, gallery items, and posts other than shares. A posted project counts once. */
    works: z.int(),
    likes: z.int(),
    connections: z.int(),
    posts: z.int(),
    openJobs: z.int(),
  }),
});
export type Profile = z.infer<typeof profile>;

export const profileView = z.object({
  id,
  viewedId: id,
  viewerId: id,
  viewer: profileCard,
  viewedAt: timestamp,
});
export type ProfileView = z.infer<typeof profileView>;

export const profileEndpoints = endpoints('profiles', {
  createProfile: {
    method: 'POST',
    path: '/profiles',
    summary: 'Create your personal profile or a business profile',
    access: 'account',
    creates: true,
    body: newProfile,
    reply: profile,
  },
  getProfile: { method: 'GET', path: '/profiles/:id', summary: 'A profile', reply: profile },
  updateProfile: {
    method: 'PATCH',
    path: '/profiles/:id',
    summary: 'Edit the acting profile',
    body: profileChanges,
    reply: profile,
  },
  recordProfileView: {
    method: 'POST',
    path: '/profiles/:id/views',
    summary: 'Record that you opened a profile. It counts once a day',
  },
  listProfileViews: {
    method: 'GET',
    path: '/profile-views',
    summary: `Who opened your profile in the last ${VIEWER_DAYS} days, newest first`,
    query: pageQuery,
    reply: page(profileView),
  },
});
