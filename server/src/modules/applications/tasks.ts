import { sql } from 'kysely';
import { jobIsOpen } from '../../access/jobs.ts';
import { profileIsLive } from '../../access/profiles.ts';
import { inTransaction } from '../../context.ts';
import { DAY, fromNow } from '../../platform/clock.ts';
import type { Task } from '../../tasks/task.ts';
import { notify } from '../notifications/notify.ts';
import { deliver } from './decisions.ts';
import { lapseTime, refreshHiring } from './job.ts';

const REMINDER_PERIOD = 7 * DAY;

export const deliverDecisions: Task = {
  name: 'deliver-decisions',
  everySeconds: 2,
  async run(ctx) {
    const now = ctx.clock.now();
    const jobs = await ctx.db
      .selectFrom('held_decisions')
      .select('job_id')
      .distinct()
      .where('due_at', '<=', now)
      .execute();
    for (const { job_id: jobId } of jobs) {
      await inTransaction(ctx, async (tx) => {
        await tx.db.selectFrom('jobs').select('id').where('id', '=', jobId).forNoKeyUpdate().execute();
        await deliver(tx, jobId, sql`held.due_at <= ${now}`);
      });
    }
  },
};

/** At most weekly: once a job has been closed for a day, or an application has gone a week without a decision. */
export const remindPosters: Task = {
  name: 'remind-posters',
  everySeconds: 3_600,
  run: (ctx) =>
    inTransaction(ctx, async (tx) => {
      const now = tx.clock.now();
      const weekAgo = fromNow(tx.clock, -REMINDER_PERIOD);
      const { rows } = await sql<{ job_id: string; poster_id: string; waiting: number }>`
        with waiting as (
          select a.job_id, jobs.poster_id, count(*) as waiting
          from applications a join jobs on jobs.id = a.job_id
          where a.status in ('submitted', 'shortlisted') and not a.lapse_announced and a.review_status in ('submitted', 'shortlisted')
            and coalesce(${lapseTime('jobs')} > ${now}, true) and ${profileIsLive('a.applicant_id')}
          group by a.job_id, jobs.poster_id
          having bool_or(not ${jobIsOpen('jobs', now)} and least(jobs.closed_at, jobs.closes_at) <= ${fromNow(tx.clock, -DAY)})
            or bool_or(a.review_status = 'submitted' and a.created_at <= ${weekAgo})
        ), reminded as (
          insert into hiring_reminders as earlier (job_id, sent_at) select job_id, ${now} from waiting
          on conflict (job_id) do update set sent_at = excluded.sent_at where earlier.sent_at <= ${weekAgo}
          returning job_id
        )
        select * from waiting join reminded using (job_id)`.execute(tx.db);
      await notify(
        tx,
        'applicants_waiting',
        rows.map((row) => ({
          recipientId: row.poster_id,
          targetId: row.job_id,
          actorId: null,
          detail: String(row.waiting),
        })),
      );
    }),
};

/** Only the notification depends on this: an application works out "Closed without a decision" when it is read. */
export const announceLapses: Task = {
  name: 'announce-lapses',
  everySeconds: 3_600,
  run: (ctx) =>
    inTransaction(ctx, async (tx) => {
      const { rows } = await sql<{ id: string; applicant_id: string }>`
        update applications set lapse_announced = true
        where id in (
          select a.id from applications a join jobs on jobs.id = a.job_id
          where a.status in ('submitted', 'shortlisted') and not a.lapse_announced and ${lapseTime('jobs')} <= ${tx.clock.now()}
          for no key update of a skip locked
        )
        returning id, applicant_id`.execute(tx.db);
      await notify(
        tx,
        'application_status',
        rows.map((row) => ({
          recipientId: row.applicant_id,
          targetId: row.id,
          actorId: null,
          detail: 'lapsed',
        })),
      );
      refreshHiring(
        tx,
        rows.map((row) => row.applicant_id),
      );
    }),
};
