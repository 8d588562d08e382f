import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { page, pageQuery, queryFlag, searchQuery } from './fields.ts';
import { LIMITS } from './limits.ts';
import { post } from './posts.ts';
import { profileCard } from './profile-card.ts';
import { portfolioPage } from './profile-sections.ts';
import { discipline } from './rules/disciplines.ts';
import { text } from './rules/text.ts';

export const searchPlace = text('Location', LIMITS.location);

const peopleQuery = pageQuery.extend({
  q: searchQuery.optional(),
  discipline: discipline.optional(),
  location: searchPlace.optional(),
  /** Only creators who are available for freelance or full-time work. */
  available: queryFlag.optional(),
});
export type PeopleQuery = z.infer<typeof peopleQuery>;

const workQuery = peopleQuery.extend({
  /** Only work with exactly this #tag. The `#` may be left out. */
  tag: searchQuery.optional(),
});
export type WorkQuery = z.infer<typeof workQuery>;

export const foundWork = z.discriminatedUnion('type', [
  post.extend({ type: z.literal('post') }),
  portfolioPage.extend({ type: z.literal('project') }),
]);
export type FoundWork = z.infer<typeof foundWork>;

export const foundPerson = profileCard.extend({ disciplines: z.array(z.string()) });
export type FoundPerson = z.infer<typeof foundPerson>;

export const searchEndpoints = endpoints('search', {
  searchWork: {
    method: 'GET',
    path: '/search/work',
    summary: 'Posts and portfolio projects by their text, tags and alt text, newest first',
    query: workQuery,
    reply: page(foundWork),
  },
  searchPeople: {
    method: 'GET',
    path: '/search/people',
    summary: 'Profiles by handle and name, then by headline and skills',
    query: peopleQuery,
    reply: page(foundPerson),
  },
});
