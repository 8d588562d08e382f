import { applicantFilter, type ApplicantFilter, type ApplicationStatus } from '@creative-network/contract';
import type { ScreenProps } from '@/shared/routes';
import { NO_ANSWER_FILTER, type AnswerFilter } from '../../components/AnswerFilterSheet';

type ViewParams = Omit<ScreenProps<'Applicants'>['route']['params'], 'jobId'>;

export interface ApplicantView extends AnswerFilter {
  q: string;
  status: ApplicationStatus | 'all';
}

export const EVERYONE: ApplicantView = { ...NO_ANSWER_FILTER, q: '', status: 'all' };

export function toFilter({ q, status, unseen, answers }: ApplicantView): ApplicantFilter {
  const answered = (wanted: boolean): string[] | undefined => {
    const ids = Object.keys(answers).filter((id) => answers[id] === wanted);
    return ids.length > 0 ? ids : undefined;
  };
  return {
    q: q || undefined,
    status: status === 'all' ? undefined : [status],
    unseen: unseen || undefined,
    yes: answered(true),
    no: answered(false),
  };
}

/** The view lives in the screen's address, so it outlasts a reload. */
export function toParams(view: ApplicantView): ViewParams {
  const { q, status, unseen, yes, no } = toFilter(view);
  return { q, status: status?.[0], unseen: unseen ? 'true' : undefined, yes: yes?.join(), no: no?.join() };
}

/** A mangled address shows everyone. */
export function fromParams(params: ViewParams): ApplicantView {
  const { q = '', status, unseen = false, yes = [], no = [] } = applicantFilter.safeParse(params).data ?? {};
  const answers = Object.fromEntries([...yes, ...no].map((id) => [id, yes.includes(id)]));
  return { q, status: status?.[0] ?? 'all', unseen, answers };
}
