import { isUndecided, type Application, type Page, type PageQuery } from '@creative-network/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { canSeeApplication } from '../../access/applications.ts';
import { canSeeJob } from '../../access/jobs.ts';
import type { Predicate } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { attachedMedia, mediaRow, toMedia, type MediaRow } from '../media/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import { jobBriefRow, lapseTime, toJobBrief, type JobBriefRow } from './job.ts';
import type { ApplicationTables } from './tables.ts';

type Row = Omit<
  Selectable<ApplicationTables['applications']>,
  'search' | 'account_id' | 'lapse_announced'
> & {
  applicant: CardRow;
  job: JobBriefRow | null;
  lapses_at: Date | null;
  documents: MediaRow[];
  samples: MediaRow[];
  profile_work: MediaRow[] | null;
  invited: boolean;
  private_note: string | null;
};

const PROFILE_WORK_SHOWN = sql.lit(3);

/** The covers of the applicant's first portfolio projects, then their gallery. */
const profileWork: RawBuilder<MediaRow[]> = sql`array_to_json(array(
  select ${mediaRow('upload', sql`ref.alt`)} from (
    (select id, 0 as shelf, position from portfolio_projects where profile_id = a.applicant_id order by position limit ${PROFILE_WORK_SHOWN})
    union all
    (select id, 1, position from gallery_items where profile_id = a.applicant_id order by position limit ${PROFILE_WORK_SHOWN})
  ) piece
  cross join lateral (select media_id, alt from media_refs where subject_id = piece.id order by position limit 1) ref
  join media upload on upload.id = ref.media_id
  order by piece.shelf, piece.position limit ${PROFILE_WORK_SHOWN}))`;

async function selectRows(ctx: Context, reader: Actor, filter: Predicate, query: PageQuery): Promise<Row[]> {
  const keyset = byTime(query, 'a.created_at', 'a.id');
  const { rows } = await sql<Row>`
    select a.id, a.job_id, a.poster_id, a.applicant_id, a.status, a.review_status, a.cover_note, a.answers, a.quote,
      a.seen_at, a.poster_wrote, a.unread_by_poster, a.unread_by_applicant, a.created_at,
      ${cardOf('a.applicant_id')} as applicant, job.brief as job, job.lapses_at,
      ${attachedMedia('a.id', 'application.document')} as documents,
      ${attachedMedia('a.id', 'application.samples')} as samples,
      case when a.poster_id = ${reader.profileId}
        and not exists (select from media_refs where subject_id = a.id and slot = 'application.samples' offset 0)
        then ${profileWork} end as profile_work,
      exists (select from job_invitations where job_id = a.job_id and invitee_id = a.applicant_id offset 0) as invited,
      (select text from private_notes where application_id = a.id and poster_id = ${reader.profileId}) as private_note
    from (
      select a.* from applications a
      where ${filter} and ${canSeeApplication(reader, 'a')} and ${keyset.after}
      order by ${keyset.order} limit ${keyset.limit}
    ) a
    left join lateral (
      select ${jobBriefRow('jobs', ctx.clock.now())} as brief, ${lapseTime('jobs')} as lapses_at
      from jobs where jobs.id = a.job_id and ${canSeeJob(reader, 'jobs')} offset 0
    ) job on true
    order by ${keyset.order}`.execute(ctx.db);
  return rows;
}

type Contents = Pick<
  Application,
  'coverNote' | 'documentMediaId' | 'document' | 'samples' | 'profileWork' | 'answers' | 'quote'
>;

const TAKEN_BACK: Contents = {
  coverNote: null,
  documentMediaId: null,
  document: null,
  samples: [],
  profileWork: [],
  answers: [],
  quote: null,
};

function contentsOf(ctx: Context, reader: Actor, row: Row): Contents {
  const document = row.documents[0] ? toMedia(ctx, row.documents[0], reader) : null;
  return {
    coverNote: row.cover_note,
    documentMediaId: document?.id ?? null,
    document,
    samples: row.samples.map((sample) => toMedia(ctx, sample, reader)),
    profileWork: (row.profile_work ?? []).map((piece) => toMedia(ctx, piece)),
    answers: row.answers,
    quote: row.quote,
  };
}

function toApplication(ctx: Context, reader: Actor, row: Row): Application {
  const isPoster = row.poster_id === reader.profileId;
  const status = isPoster ? row.review_status : row.status;
  const isWithdrawn = status === 'withdrawn';
  const lapsedAt =
    isUndecided(status) && row.lapses_at && row.lapses_at <= ctx.clock.now() ? row.lapses_at : null;
  return {
    id: row.id,
    jobId: row.job_id,
    job: row.job && toJobBrief(ctx, row.job),
    applicantId: row.applicant_id,
    applicant: toCard(ctx, row.applicant),
    side: isPoster ? 'poster' : 'applicant',
    status,
    ...(isPoster && isWithdrawn ? TAKEN_BACK : contentsOf(ctx, reader, row)),
    invited: row.invited,
    privateNote: row.private_note,
    canMessage: row.job !== null && !isWithdrawn && (isPoster || row.poster_wrote || status === 'hired'),
    hasNewMessage: isPoster ? row.unread_by_poster : row.unread_by_applicant && row.job !== null,
    viewedAt: row.seen_at?.toISOString() ?? null,
    lapsedAt: lapsedAt?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
  };
}

/** A page, newest first, of the applications that the reader may see and that pass `filter` as `a`. */
export async function pageOfApplications(
  ctx: Context,
  reader: Actor,
  filter: Predicate,
  query: PageQuery,
): Promise<Page<Application>> {
  return toPage(
    await selectRows(ctx, reader, filter, query),
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => toApplication(ctx, reader, row),
  );
}

export async function getApplication(ctx: Context, actor: Actor, id: string): Promise<Application> {
  const { items } = await pageOfApplications(ctx, actor, sql`a.id = ${id}`, { limit: 1 });
  return found(items[0], 'application');
}

/** Reads an application and holds it until the transaction ends. */
export async function lockApplication(tx: Context, actor: Actor, id: string): Promise<Application> {
  await tx.db
    .selectFrom('applications')
    .select('id')
    .where('id', '=', id)
    .where(canSeeApplication(actor, 'applications'))
    .forNoKeyUpdate()
    .execute();
  return getApplication(tx, actor, id);
}

export function listMyApplications(ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Application>> {
  return pageOfApplications(ctx, actor, sql`a.applicant_id = ${actor.profileId}`, query);
}
