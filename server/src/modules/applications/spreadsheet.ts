import {
  APPLICATION_STATUS_LABELS,
  type Answer,
  type ApplicantFilter,
  type Application,
} from '@creative-network/contract';
import { stringify } from 'csv-stringify/sync';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { listApplicants } from './review.ts';

const BATCH = 500;

type Cell = string | number | null | undefined;

function cellOf(value: Answer['value'] | undefined): Cell {
  if (typeof value !== 'boolean') return value;
  return value ? 'Yes' : 'No';
}

const COLUMNS: Record<string, (application: Application) => Cell> = {
  Name: ({ applicant }) => applicant.displayName,
  Handle: ({ applicant }) => applicant.handle,
  Headline: ({ applicant }) => applicant.headline,
  Location: ({ applicant }) => applicant.location,
  Status: ({ status }) => APPLICATION_STATUS_LABELS[status],
  'Applied (UTC)': ({ createdAt }) => createdAt.slice(0, 16).replace('T', ' '),
  Invited: ({ invited }) => cellOf(invited),
  Quote: ({ quote }) => quote?.amount,
  Currency: ({ quote }) => quote?.currency,
  Period: ({ quote }) => quote?.period,
  'Cover note': ({ coverNote }) => coverNote,
  Samples: ({ samples }) => samples.length,
  Document: ({ document }) => document?.name,
  'Private note': ({ privateNote }) => privateNote,
};

/** One row for each matching application, with a column for each question as it was asked. */
export async function exportApplicants(
  ctx: Context,
  actor: Actor,
  jobId: string,
  filter: ApplicantFilter,
): Promise<string> {
  const rows: { cells: Cell[]; answers: Answer[] }[] = [];
  let cursor: string | undefined;
  do {
    const page = await listApplicants(ctx, actor, jobId, { ...filter, cursor, limit: BATCH });
    rows.push(
      ...page.items.map((item) => ({
        cells: Object.values(COLUMNS).map((read) => read(item)),
        answers: item.answers,
      })),
    );
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const questions = new Map(
    rows.flatMap(({ answers }) => answers.map(({ questionId, question }) => [questionId, question])),
  );
  const records = rows.map(({ cells, answers }) => [
    ...cells,
    ...[...questions.keys()].map((id) => cellOf(answers.find(({ questionId }) => questionId === id)?.value)),
  ]);
  // The byte order mark tells Excel that it is UTF-8.
  return stringify([[...Object.keys(COLUMNS), ...questions.values()], ...records], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
