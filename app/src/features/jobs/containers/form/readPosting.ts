import { jobInput, projectInput, type JobInput, type ProjectInput } from '@creative-network/contract';
import { z } from 'zod';
import { deviceTimeZone } from '@/shared/services';
import { readPay, type Problem } from '../../services/typedPay';
import { settingOf, type PostingValues, type RoleValues, type SettingValues } from './postingValues';

/** A checked form. A single job has no project, and is the only role. */
export interface Posting {
  project: ProjectInput | null;
  roles: JobInput[];
}

const SETTING_FIELDS = ['location', 'remote', 'startsOn', 'endsOn'];

function ownSettingOf({ kind, roles }: PostingValues, index: number): SettingValues | undefined {
  return kind === 'project' && roles[index]?.hasOwnSetting ? roles[index].ownSetting : undefined;
}

/** Where the form keeps the field that the contract calls `path` in a job's input. */
export function rolePath(
  values: PostingValues,
  index: number,
  [field = '', ...rest]: Problem['path'],
): Problem['path'] {
  if (SETTING_FIELDS.includes(String(field)))
    return ownSettingOf(values, index) ? ['roles', index, 'ownSetting', field] : [field];
  return field === 'referenceMediaIds' ? ['roles', index, 'references'] : ['roles', index, field, ...rest];
}

function problemsIn(error: z.ZodError | undefined): Problem[] {
  return (error?.issues ?? []).map(({ path, message }) => ({ path: path as Problem['path'], message }));
}

function readRole(
  role: RoleValues,
  setting: SettingValues,
): { input: JobInput | undefined; problems: Problem[] } {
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
  return { input: data, problems: [...problemsIn(error), ...problems] };
}

/** Reads what was typed, and checks it by the server's own rules. */
export const postingForm = z.custom<PostingValues>().transform((values, context): Posting => {
  const report = (problem: Problem): void => context.addIssue({ code: 'custom', ...problem });
  const project = values.kind === 'project' ? projectInput.safeParse(values) : undefined;
  problemsIn(project?.error).forEach(report);

  const roles = (project ? values.roles : values.roles.slice(0, 1)).flatMap((role, index) => {
    const { input, problems } = readRole(role, settingOf(ownSettingOf(values, index) ?? values));
    for (const { path, message } of problems) report({ path: rolePath(values, index, path), message });
    return input ?? [];
  });
  return { project: project?.data ?? null, roles };
});
