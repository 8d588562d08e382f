import { z } from 'zod';
import { calendarDay, clientId, id } from './fields.ts';
import { LIMITS } from './limits.ts';
import { ART_TYPES } from './rules/disciplines.ts';
import { amount, currencyCode, DEFAULT_CURRENCY, placesProblem } from './rules/money.ts';
import { BUDGET_PERIODS, type Pay } from './rules/pay.ts';
import { optionalText, requiredText } from './rules/text.ts';
import { timeZone } from './rules/time-zone.ts';

export const JOB_LIMITS = {
  questions: 5,
  question: 300,
  references: 6,
  skills: 15,
  terms: 1_000,
  openings: 500,
  roles: 30,
  savedSearches: 20,
  /** A search counts this many matches at most. */
  searchCount: 100,
} as const;

export const JOB_TYPES = ['full_time', 'part_time', 'contract', 'freelance', 'internship'] as const;
export type JobType = (typeof JOB_TYPES)[number];

export const JOB_TYPE_LABELS: Record<JobType, string> = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  contract: 'Contract',
  freelance: 'Freelance',
  internship: 'Internship',
};

export const QUESTION_KINDS = ['text', 'yes_no'] as const;

/** Whether applicants may be asked for test work, and whether it is paid. */
export const TEST_TERMS = ['none', 'paid', 'unpaid'] as const;
export type TestTerms = (typeof TEST_TERMS)[number];

/** A choice among fixed values, whose refusal lists them for a caller who sent another. */
export function choice<const Values extends readonly string[]>(
  label: string,
  values: Values,
): z.ZodEnum<z.util.ToEnum<Values[number]>> {
  return z.enum(values, {
    error: ({ input }) => (input ? `${label} must be one of ${values.join(', ')}` : `${label} is required`),
  });
}

const day = (label: string): z.ZodISODate => calendarDay(label, 2000, 2199);

export const questionInput = z.object({
  text: requiredText('Question', JOB_LIMITS.question),
  kind: choice('Kind of question', QUESTION_KINDS).default('text'),
  required: z.boolean().default(false),
});
export type QuestionInput = z.infer<typeof questionInput>;

const questions = z
  .array(questionInput)
  .max(JOB_LIMITS.questions, `Ask at most ${JOB_LIMITS.questions} questions`)
  .superRefine((asked, context) =>
    asked.forEach(({ text }, index) => {
      if (asked.findIndex((other) => other.text === text) === index) return;
      context.addIssue({ code: 'custom', path: [index, 'text'], message: 'You already ask this' });
    }),
  );

const skills = z
  .array(requiredText('Skill', LIMITS.skill))
  .max(JOB_LIMITS.skills, `List at most ${JOB_LIMITS.skills} skills`)
  .overwrite((names) =>
    names.filter(
      (name, index) => names.findIndex((other) => other.toLowerCase() === name.toLowerCase()) === index,
    ),
  );

/** Where and when the work happens. A role that leaves these out takes its project's. */
const setting = {
  location: optionalText('Location', LIMITS.location),
  remote: z.boolean('Remote must be true or false').optional(),
  startsOn: day('Start date').nullish(),
  endsOn: day('End date').nullish(),
};

const jobFields = z.object({
  title: requiredText('Title', LIMITS.title),
  description: requiredText('Description', LIMITS.jobDescription),
  artType: choice('Art type', ART_TYPES),
  jobType: choice('Job type', JOB_TYPES),
  ...setting,
  budgetMin: amount.nullish(),
  budgetMax: amount.nullish(),
  currency: currencyCode.optional(),
  budgetPeriod: choice('Pay period', BUDGET_PERIODS).optional(),
  /** The last day to apply, in `timeZone`. */
  deadline: day('Deadline').nullish(),
  /** Left out, it is the zone that the account's app last reported. */
  timeZone: timeZone.optional(),
  openings: z
    .int('Openings must be a whole number')
    .min(1, 'A job has at least 1 opening')
    .max(JOB_LIMITS.openings, `A job has at most ${JOB_LIMITS.openings} openings`)
    .optional(),
  skills: skills.optional(),
  questions: questions.optional(),
  referenceMediaIds: z
    .array(id)
    .max(JOB_LIMITS.references, `Add at most ${JOB_LIMITS.references} files`)
    .optional(),
  deliverables: optionalText('Deliverables', JOB_LIMITS.terms),
  usageRights: optionalText('Usage rights', JOB_LIMITS.terms),
  credit: optionalText('Credit', JOB_LIMITS.terms),
  testTerms: choice('Test', TEST_TERMS).nullish(),
});

export function checkBudget(pay: Pay, context: z.RefinementCtx): void {
  for (const field of ['budgetMin', 'budgetMax'] as const) {
    const message = placesProblem(pay[field] ?? 0, pay.currency);
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
  if ((pay.budgetMin ?? 0) > (pay.budgetMax ?? Infinity)) {
    context.addIssue({
      code: 'custom',
      path: ['budgetMax'],
      message: 'The maximum cannot be below the minimum',
    });
  }
}

function checkDates(
  dates: { startsOn?: string | null; endsOn?: string | null },
  context: z.RefinementCtx,
): void {
  if (dates.startsOn && dates.endsOn && dates.endsOn < dates.startsOn) {
    context.addIssue({ code: 'custom', path: ['endsOn'], message: 'The work cannot end before it starts' });
  }
}

/** A whole job. An edit is checked against this too, once laid over what is stored. */
export const jobInput = jobFields
  .extend({ currency: currencyCode.default(DEFAULT_CURRENCY) })
  .superRefine(checkBudget)
  .superRefine(checkDates);
export type JobInput = z.infer<typeof jobInput>;

const creation = {
  clientId,
  /** `draft` keeps it from everyone else until it is published. */
  status: choice('Status', ['open', 'draft']).default('open'),
};

export const newJob = jobInput.safeExtend(creation);
export type NewJob = z.infer<typeof newJob>;

export const jobEdit = jobFields.partial();
export type JobEdit = z.infer<typeof jobEdit>;

const projectFields = z.object({
  title: requiredText('Title', LIMITS.title),
  brief: requiredText('Brief', LIMITS.jobDescription),
  coverMediaId: id.nullish(),
  ...setting,
});

export const projectInput = projectFields.superRefine(checkDates);
export type ProjectInput = z.infer<typeof projectInput>;

export const newProject = projectInput.safeExtend({
  ...creation,
  roles: z
    .array(jobInput, 'Add at least one role')
    .min(1, 'Add at least one role')
    .max(JOB_LIMITS.roles, `A project has at most ${JOB_LIMITS.roles} roles`),
});
export type NewProject = z.infer<typeof newProject>;

export const projectEdit = projectFields.partial();
export type ProjectEdit = z.infer<typeof projectEdit>;

export const newRole = jobInput.safeExtend({ clientId });
export type NewRole = z.infer<typeof newRole>;

export const reopening = jobEdit.pick({ deadline: true, timeZone: true });
