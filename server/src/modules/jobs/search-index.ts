import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { searchVector } from '../../platform/text-search.ts';

const BATCH = 200;

/** Jobs are found by their poster's name and handle, so call this in the transaction that changes either. */
export async function reindexJobsOf(tx: Context, posterId: string): Promise<void> {
  const jobs = await tx.db
    .selectFrom('jobs')
    .innerJoin('profiles', 'profiles.id', 'jobs.poster_id')
    .leftJoin('projects', 'projects.id', 'jobs.project_id')
    .select([
      'jobs.id',
      'jobs.title',
      'description',
      'skills',
      'jobs.location',
      'display_name',
      'handle',
      'projects.title as project',
    ])
    .where('jobs.poster_id', '=', posterId)
    .orderBy('jobs.id')
    .forNoKeyUpdate('jobs')
    .execute();
  for (let start = 0; start < jobs.length; start += BATCH) {
    const vectors = jobs.slice(start, start + BATCH).map((job) => ({
      id: job.id,
      search: jobSearchVector(job, `${job.display_name} ${job.handle}`, job.project),
    }));
    await sql`update jobs set search = fresh.search::tsvector
      from jsonb_to_recordset(${JSON.stringify(vectors)}::jsonb) as fresh(id uuid, search text)
      where jobs.id = fresh.id`.execute(tx.db);
  }
}

interface SearchableJob {
  title: string;
  description: string;
  skills?: string[] | undefined;
  location?: string | null | undefined;
}

/** The value of `jobs.search`. */
export function jobSearchVector(
  job: SearchableJob,
  posterNames: string,
  projectTitle?: string | null,
): string {
  return searchVector(
    job.title,
    job.description,
    ...(job.skills ?? []),
    job.location,
    posterNames,
    projectTitle,
  );
}
