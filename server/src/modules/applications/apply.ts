import {
  answerProblem,
  placesProblem,
  type Answer,
  type AnswerInput,
  type Application,
  type JobQuestion,
  type NewApplication,
  type Quote,
} from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeeJob, jobIsOpen } from '../../access/jobs.ts';
import { ownProfileIds } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { fieldRefusal, found, Refusal } from '../../errors.ts';
import { searchVector } from '../../platform/text-search.ts';
import { setAttachments } from '../media/attachments.ts';
import { notify } from '../notifications/notify.ts';
import { jobClosed, refreshHiring } from './job.ts';
import { recordStep } from './timeline.ts';
import { getApplication } from './view.ts';

interface OpenJob extends Omit<Quote, 'amount'> {
  id: string;
  poster_id: string;
  questions: JobQuestion[];
}

/** The shared lock lets applications run side by side, while a close or an edit waits for them. */
async function lockOpenJob(tx: Context, actor: Actor, jobId: string): Promise<OpenJob> {
  const { rows } = await sql<OpenJob & { is_open: boolean; is_own: boolean }>`
    select id, poster_id, questions, currency, budget_period as period,
      ${jobIsOpen('jobs', tx.clock.now())} as is_open, poster_id in ${ownProfileIds(actor)} as is_own
    from jobs where id = ${jobId} and ${canSeeJob(actor, 'jobs')} for share of jobs`.execute(tx.db);
  const job = found(rows[0], 'job');
  if (job.is_own) throw new Refusal('forbidden', 'You cannot apply to your own job');
  if (!job.is_open) throw jobClosed();
  return job;
}

function answersTo(questions: JobQuestion[], given: AnswerInput[]): Answer[] {
  if (given.some(({ questionId }) => !questions.some(({ id }) => id === questionId))) {
    throw fieldRefusal('answers', "The job's questions have changed. Check your answers and send it again.");
  }
  return questions.flatMap((question) => {
    const value = given.find(({ questionId }) => questionId === question.id)?.value;
    const problem = answerProblem(question, value);
    if (problem) {
      throw new Refusal('invalid', `${problem}: ${question.text}`, {
        fields: { [`answers.${question.id}`]: problem },
      });
    }
    return value === undefined || value === ''
      ? []
      : [{ questionId: question.id, question: question.text, value }];
  });
}

function quoteFor(
  job: OpenJob,
  { amount, currency = job.currency, period = job.period }: NonNullable<NewApplication['quote']>,
): Quote {
  const problem = placesProblem(amount, currency);
  if (problem) throw fieldRefusal('quote.amount', problem);
  return { amount, currency, period };
}

/** What one profile and the poster wrote must not pass to another, which would tell that they share an account. */
async function forgetCorrespondence(tx: Context, id: string): Promise<void> {
  await tx.db.deleteFrom('application_events').where('application_id', '=', id).execute();
  await tx.db.deleteFrom('private_notes').where('application_id', '=', id).execute();
  await tx.db.deleteFrom('notifications').where('target_id', '=', id).execute();
  await tx.db
    .updateTable('applications')
    .set({ poster_wrote: false, unread_by_poster: false, unread_by_applicant: false })
    .where('id', '=', id)
    .execute();
}

/** Stores the account's one application to the job, over a withdrawn one if there is one, and returns its id. */
async function store(
  tx: Context,
  actor: Actor,
  job: OpenJob,
  input: NewApplication,
  newId: string,
): Promise<string> {
  const answers = answersTo(job.questions, input.answers);
  const key = { job_id: job.id, account_id: actor.accountId };
  const contents = {
    applicant_id: actor.profileId,
    status: 'submitted',
    review_status: 'submitted',
    cover_note: input.coverNote ?? null,
    answers: JSON.stringify(answers),
    quote: input.quote ? JSON.stringify(quoteFor(job, input.quote)) : null,
    search: searchVector(
      input.coverNote,
      ...answers.map(({ value }) => (typeof value === 'string' ? value : null)),
    ),
    seen_at: null,
    lapse_announced: false,
    created_at: tx.clock.now(),
  } as const;

  const inserted = await tx.db
    .insertInto('applications')
    .values({ ...key, ...contents, id: newId, poster_id: job.poster_id })
    .onConflict((conflict) => conflict.constraint('applications_once').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) return newId;

  const earlier = await tx.db
    .selectFrom('applications')
    .select(['id', 'applicant_id', 'status'])
    .where((eb) => eb.and(key))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (earlier.status !== 'withdrawn') {
    throw new Refusal('already_applied', 'You have already applied to this job', { existingId: earlier.id });
  }
  if (earlier.applicant_id !== actor.profileId) await forgetCorrespondence(tx, earlier.id);
  await tx.db.updateTable('applications').set(contents).where('id', '=', earlier.id).execute();
  return earlier.id;
}

export async function applyToJob(
  ctx: Context,
  actor: Actor,
  jobId: string,
  input: NewApplication,
): Promise<Application> {
  const id = await createOnce(
    ctx,
    { by: actor, route: `jobs/${jobId}/applications`, input },
    async (tx, newId) => {
      const job = await lockOpenJob(tx, actor, jobId);
      const subjectId = await store(tx, actor, job, input, newId);
      await setAttachments(tx, actor, {
        subjectId,
        slot: 'application.document',
        mediaIds: [input.documentMediaId],
        field: 'documentMediaId',
        kinds: ['document'],
      });
      await setAttachments(tx, actor, {
        subjectId,
        slot: 'application.samples',
        mediaIds: input.sampleMediaIds,
        field: 'sampleMediaIds',
      });
      await recordStep(tx, subjectId, 'applied');
      await notify(tx, 'application', [
        { recipientId: job.poster_id, targetId: jobId, actorId: actor.profileId },
      ]);
      refreshHiring(tx, [job.poster_id, actor.profileId]);
      return subjectId;
    },
  );
  return getApplication(ctx, actor, id);
}
