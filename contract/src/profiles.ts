import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { clientId, id, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { PROFILE_KINDS, profileCard } from './profile-card.ts';
import { disciplines } from './rules/disciplines.ts';
import { handle } from './rules/handle.ts';
import { optionalText, requiredText } from './rules/text.ts';

export const newProfile = z.object({
  clientId,
  kind: z.enum(PROFILE_KINDS).default('personal'),
  handle,
  displayName: requiredText('Name', LIMITS.name),
  headline: optionalText('Headline', LIMITS.headline),
  bio: optionalText('Bio', LIMITS.bio),
  location: optionalText('Location', LIMITS.location),
  disciplines: disciplines.default([]),
  avatarMediaId: id.nullish(),
});
export type NewProfile = z.infer<typeof newProfile>;

export const profile = profileCard.extend({
  bio: z.string().nullable(),
  disciplines: z.array(z.string()),
  coverUrl: z.url().nullable(),
  createdAt: timestamp,
});
export type Profile = z.infer<typeof profile>;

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
});
