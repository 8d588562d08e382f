import { jobInput, projectInput, type JobInput, type ProjectInput } from '@creative-network/contract';
import { z } from 'zod';
import { deviceTimeZone } from '@/shared/services';
import { readPay, type Problem } from '../../services/typedPay';
import type { PostingValues, RoleValues } from './postingValues';

/** A checked form. A single job has no project, and is the only role. */
export interface Posting {
  project: ProjectInput | null;
  roles: JobInput[];
}

const SETTING_FIELDS = ['location', 'remote', 'startsOn', 'endsOn'];

/** Where the form keeps the field that the contract calls `path` in a job's input. */
export function rolePath(index: number, [field = '', ...rest]: Problem['path']): Problem['path'] {
  if (SETTING_FIELDS.includes(String(field))) return [field];
  return field === 'referenceMediaIds' ? ['roles', index, 'references'] : ['roles', index, field, ...rest];
}

function problemsIn(error: z.ZodError | undefined): Problem[] {
  return (error?.issues ?? []).map(({ path, message }) => ({ path: path as Problem['path'], message }));
}

function readRole(role: RoleValues, setting: object): { input: JobInput | undefined; problems: Problem[] } {
  const { pay, problems } = readPay(role);
  const referenceMediaIds = role.references.flatMap(({ media }) => media?.id ?? []);
  if (referenceMediaIds.length < role.references.length) {
    problems.push({ path: ['referenceMediaIds'], message: 'Wait for each file to upload, or remove it' });
  }
  const { data, error } = jobInput.safeParse({
    ...role,
    ...setting,
    ...pay,
    referenceMediaIds,
    openings: Number(role.openings.trim() || 1),
    testTerms: role.testTerms || null,
    timeZone: deviceTimeZone(),
  });
  return { input: data, problems: [...problems, ...problemsIn(error)] };
}

/** Reads what was typed, and checks it by the server's own rules. */
export const postingForm = z.custom<PostingValues>().transform((values, context): Posting => {
  const report = (problem: Problem): void => context.addIssue({ code: 'custom', ...problem });
  const { kind, location, remote, startsOn, endsOn } = values;
  const project = kind === 'project' ? projectInput.safeParse(values) : undefined;
  problemsIn(project?.error).forEach(report);

  const roles = (project ? values.roles : values.roles.slice(0, 1)).flatMap((role, index) => {
    const { input, problems } = readRole(role, { location, remote, startsOn, endsOn });
    for (const { path, message } of problems) report({ path: rolePath(index, path), message });
    return input ?? [];
  });
  return { project: project?.data ?? null, roles };
});
