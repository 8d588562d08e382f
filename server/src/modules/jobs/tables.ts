import type {
  ArtType,
  BudgetPeriod,
  JobFilter,
  JobQuestion,
  JobStatus,
  JobType,
  TestTerms,
} from '@creative-network/contract';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** An exact decimal, which the database returns as text. */
type Amount = ColumnType<string | null, number | null | undefined, number | null>;

interface Setting {
  location: string | null;
  remote: Generated<boolean>;
  starts_on: string | null;
  ends_on: string | null;
}

export interface JobTables {
  projects: Setting & { id: string; poster_id: string; title: string; brief: string; created_at: Date };
  jobs: Setting & {
    id: string;
    poster_id: string;
    project_id: string | null;
    position: Generated<number>;
    status: JobStatus;
    title: string;
    description: string;
    art_type: ArtType;
    job_type: JobType;
    currency: Generated<string>;
    budget_period: Generated<BudgetPeriod>;
    budget_min: Amount;
    budget_max: Amount;
    openings: Generated<number>;
    deadline: string | null;
    time_zone: Generated<string>;
    closes_at: Date | null;
    open_until: GeneratedAlways<Date>;
    closed_at: Date | null;
    skills: Generated<string[]>;
    questions: ColumnType<JobQuestion[], string | undefined, string>;
    deliverables: string | null;
    usage_rights: string | null;
    credit: string | null;
    test_terms: TestTerms | null;
    facets: GeneratedAlways<string>;
    place: Generated<string>;
    search: Generated<string>;
    created_at: Date;
  };
  saved_jobs: { profile_id: string; job_id: string; saved_at: Date };
  saved_searches: {
    id: string;
    profile_id: string;
    filter: ColumnType<JobFilter, string, never>;
    terms: string | null;
    place_terms: string | null;
    facet_terms: string | null;
    remote: boolean | null;
    budget_min: Amount;
    budget_max: Amount;
    created_at: Date;
  };
}
