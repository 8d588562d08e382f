import { id as validId } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';

const EXCERPT_LENGTH = 300;

/** People's words must not reach the operator's terminal as control codes, or pose as lines of the list. */
function quote(words: string): string {
  const flat = [...words.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ')];
  return `"${flat.slice(0, EXCERPT_LENGTH).join('')}${flat.length > EXCERPT_LENGTH ? '…' : ''}"`;
}

export function parseId(typed: string): string {
  const { data } = validId.safeParse(typed.trim());
  if (data) return data;
  throw new Refusal(
    'invalid',
    `${typed} is not an id. Copy one from the reports, or from the end of a link.`,
  );
}

export async function describeOpenReports(ctx: Context): Promise<string> {
  const reports = await ctx.db
    .selectFrom('reports')
    .innerJoin('profiles as owner', 'owner.id', 'reports.owner_id')
    .innerJoin('profiles as reporter', 'reporter.id', 'reports.reporter_id')
    .selectAll('reports')
    .select(['owner.handle as owner', 'reporter.handle as reporter'])
    .where('resolved_at', 'is', null)
    .orderBy('reports.created_at')
    .execute();
  const entries = reports.map(
    (report) =>
      `${report.target_kind} ${report.target_id} by @${report.owner}\n  ${quote(report.excerpt)}\n` +
      `  ${report.reason}, said @${report.reporter} on ${report.created_at.toISOString()}` +
      (report.note ? `: ${quote(report.note)}` : ''),
  );
  return entries.join('\n\n') || 'No open reports';
}

/** Returns how many were open. */
export async function closeReports(ctx: Context, targetId: string): Promise<number> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('reports')
    .set({ resolved_at: ctx.clock.now() })
    .where('target_id', '=', targetId)
    .where('resolved_at', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function dismissReports(ctx: Context, typedId: string): Promise<string> {
  const count = await closeReports(ctx, parseId(typedId));
  if (count === 0) throw new Refusal('not_found', `There is no open report of ${typedId}`);
  return `Closed ${count} ${count === 1 ? 'report' : 'reports'}`;
}
