import { api, type BodyInput } from '@creative-network/contract';
import type { Client } from './client.ts';

type JobFields = Partial<BodyInput<typeof api.createJob>>;

export function jobBody(fields: JobFields = {}) {
  return {
    title: 'Cover artist',
    description: 'Paint the sleeve of our record.',
    artType: 'visual_art',
    jobType: 'freelance',
    ...fields,
  } as const;
}

export function postJob(poster: Client, fields: JobFields = {}) {
  return poster.call(api.createJob, { body: jobBody(fields) });
}

export function postProject(
  poster: Client,
  roles: JobFields[] = [{}],
  fields: Partial<BodyInput<typeof api.createProject>> = {},
) {
  return poster.call(api.createProject, {
    body: {
      title: 'Night Ferry',
      brief: 'A short film shot on the river.',
      roles: roles.map(jobBody),
      ...fields,
    },
  });
}
