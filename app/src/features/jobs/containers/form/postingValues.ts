import type { Job, Project, QuestionInput, TestTerms } from '@creative-network/contract';
import { savedUploads, type SavedUpload } from '@/features/media';
import { toDay } from '@/shared/services';
import { blankPay, toTypedPay, type TypedPay } from '../../services/typedPay';
import type { Setting } from '../../services/wording';

export interface SettingValues {
  location: string;
  remote: boolean;
  startsOn: string | null;
  endsOn: string | null;
}

export interface RoleValues extends TypedPay {
  title: string;
  description: string;
  artType: string;
  jobType: string;
  openings: string;
  deadline: string | null;
  skills: string[];
  questions: QuestionInput[];
  references: SavedUpload[];
  deliverables: string;
  usageRights: string;
  credit: string;
  testTerms: TestTerms | '';
  hasOwnSetting?: boolean;
  /** Kept while the role follows its project again, so that switching back loses nothing. */
  ownSetting?: SettingValues;
}

/** A single job is the first role. Both kinds share one shape, so changing kind loses nothing. */
export interface PostingValues extends SettingValues {
  kind: 'job' | 'project';
  title: string;
  brief: string;
  coverMediaId: string | null;
  roles: RoleValues[];
}

/** A further role starts with what roles of one project usually share. */
export function blankRole(like?: RoleValues): RoleValues {
  return {
    title: '',
    description: '',
    artType: like?.artType ?? '',
    jobType: like?.jobType ?? '',
    ...blankPay(),
    ...(like && { currency: like.currency, budgetPeriod: like.budgetPeriod }),
    openings: '1',
    deadline: like?.deadline ?? null,
    skills: [],
    questions: [],
    references: [],
    deliverables: '',
    usageRights: '',
    credit: '',
    testTerms: '',
  };
}

export function settingOf({ location, remote, startsOn, endsOn }: Setting = {}): SettingValues {
  return {
    location: location ?? '',
    remote: remote ?? false,
    startsOn: startsOn ?? null,
    endsOn: endsOn ?? null,
  };
}

export function blankPosting(setting?: Job | Project): PostingValues {
  return {
    kind: 'job',
    title: '',
    brief: '',
    coverMediaId: null,
    ...settingOf(setting),
    roles: [blankRole()],
  };
}

function roleOf(job: Job): RoleValues {
  return {
    title: job.title,
    description: job.description,
    artType: job.artType,
    jobType: job.jobType,
    ...toTypedPay(job),
    openings: String(job.openings),
    deadline: job.deadline,
    skills: job.skills,
    questions: job.questions.map(({ text, kind, required }) => ({ text, kind, required })),
    references: savedUploads(job.references),
    deliverables: job.deliverables ?? '',
    usageRights: job.usageRights ?? '',
    credit: job.credit ?? '',
    testTerms: job.testTerms ?? '',
  };
}

function stillAhead(day: string | null | undefined): string | null {
  return day && day >= toDay() ? day : null;
}

export function valuesToEditJob(job: Job): PostingValues {
  return { ...blankPosting(job), roles: [roleOf(job)] };
}

export function valuesToCopyJob(job: Job): PostingValues {
  return { ...blankPosting(job), roles: [{ ...roleOf(job), deadline: stillAhead(job.deadline) }] };
}

export function valuesToAddRole(project: Project): PostingValues {
  const last = project.roles.at(-1);
  return {
    ...blankPosting(project),
    roles: [{ ...blankRole(last && roleOf(last)), deadline: stillAhead(last?.deadline) }],
  };
}

export function valuesToEditProject(project: Project): PostingValues {
  const { title, brief, cover } = project;
  return {
    ...blankPosting(project),
    kind: 'project',
    title,
    brief,
    coverMediaId: cover?.id ?? null,
    roles: [],
  };
}
