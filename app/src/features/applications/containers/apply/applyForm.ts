import {
  amountToTyped,
  answerInput,
  answerProblem,
  newApplication,
  parseAmount,
  type Application,
  type BodyInput,
  type BudgetPeriod,
  type Job,
  type Media,
  type api,
} from '@creative-network/contract';
import { set, type FieldErrors, type ResolverResult } from 'react-hook-form';
import { savedUploads, type SavedUpload } from '@/features/media';
import { amountFormat, isolate } from '@/shared/services';

export interface ApplyValues {
  coverNote: string;
  /** By question id. An empty text is no answer. */
  answers: Record<string, string | boolean>;
  /** The amount is as typed. */
  quote: { amount: string; currency: string; period: BudgetPeriod };
  samples: SavedUpload[];
  document: SavedUpload[];
}

type ApplyField = 'coverNote' | 'quote.amount' | `answers.${string}`;

interface Problem {
  field: ApplyField;
  message: string;
  /** Says which field it is, for a toast, since the field may be out of sight. */
  summary: string;
}

export function blankApplication({ questions, currency, budgetPeriod }: Job): ApplyValues {
  return {
    coverNote: '',
    answers: Object.fromEntries(questions.map(({ id }) => [id, ''])),
    quote: { amount: '', currency, period: budgetPeriod },
    samples: [],
    document: [],
  };
}

/** Their links expire, so a draft has to ask for fresh ones, as it does for a new upload. */
export function draftUploads(media: Media[]): SavedUpload[] {
  return savedUploads(media).map((saved) => ({ ...saved, attached: false }));
}

/** A withdrawn application, as the start of a new one. */
export function fromWithdrawn(
  job: Job,
  { coverNote, answers, quote, samples, document }: Application,
): ApplyValues {
  const blank = blankApplication(job);
  return {
    coverNote: coverNote ?? '',
    answers: {
      ...blank.answers,
      ...Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value])),
    },
    quote: quote
      ? { ...quote, amount: amountToTyped(quote.amount, amountFormat(quote.currency)) }
      : blank.quote,
    samples: draftUploads(samples),
    document: draftUploads(document ? [document] : []),
  };
}

type Written = Pick<BodyInput<typeof api.applyToJob>, 'coverNote' | 'answers' | 'quote'>;

/** Turns the form into a request, by the server's own rules. Answers to questions no longer asked are left out. */
export function readApplication(job: Job, values: ApplyValues): { written: Written; problems: Problem[] } {
  const problems: Problem[] = [];
  function note(field: ApplyField, label: string | null, message: string | null | undefined): void {
    if (message)
      problems.push({ field, message, summary: label ? `${message}: ${isolate(label)}` : message });
  }

  note(
    'coverNote',
    null,
    newApplication.shape.coverNote.safeParse(values.coverNote).error?.issues[0]?.message,
  );
  const answers = job.questions.map((question) => {
    const answer = { questionId: question.id, value: values.answers[question.id] ?? '' };
    const { data, error } = answerInput.safeParse(answer);
    note(
      `answers.${question.id}`,
      question.text,
      error?.issues[0]?.message ?? answerProblem(question, data?.value),
    );
    return answer;
  });
  const { amount, error } = parseAmount(values.quote.amount, amountFormat(values.quote.currency));
  note('quote.amount', 'Your quote', error);

  const quote = typeof amount === 'number' ? { ...values.quote, amount } : null;
  return { written: { coverNote: values.coverNote, answers, quote }, problems };
}

export function check(job: Job, values: ApplyValues): ResolverResult<ApplyValues> {
  const { problems } = readApplication(job, values);
  if (problems.length === 0) return { values, errors: {} };
  const errors: FieldErrors<ApplyValues> = {};
  for (const { field, message } of problems) set(errors, field, { type: 'validate', message });
  return { values: {}, errors };
}
