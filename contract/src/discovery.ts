import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { page, pageQuery } from './fields.ts';
import { post } from './posts.ts';
import { profileCard } from './profile-card.ts';
import { ART_TYPES, discipline } from './rules/disciplines.ts';

export const DISCOVERY_LANES = ['trending', 'fresh'] as const;
export type DiscoveryLane = (typeof DISCOVERY_LANES)[number];

const rankedQuery = pageQuery.extend({
  discipline: discipline
    .pipe(z.enum(ART_TYPES, `The discipline must be one of ${ART_TYPES.join(', ')}`))
    .optional(),
});
export type RankedQuery = z.infer<typeof rankedQuery>;

const discoveryQuery = rankedQuery.extend({
  lane: z.enum(DISCOVERY_LANES, 'The lane must be trending or fresh').default('trending'),
});

export const discoveryEndpoints = endpoints('discovery', {
  getDiscovery: {
    method: 'GET',
    path: '/discovery',
    summary: 'Trending or fresh work from creatives that you are not connected to',
    query: discoveryQuery,
    reply: page(post),
  },
  listRisingCreators: {
    method: 'GET',
    path: '/discovery/creators',
    summary: "Creatives that you are not connected to, by how far this week's work outdoes their past",
    query: rankedQuery,
    reply: page(profileCard),
  },
});
