import type { Generated } from 'kysely';

export interface JobTables {
  projects: { id: string; poster_id: string; title: string; brief: string; created_at: Date };
  jobs: {
    id: string;
    poster_id: string;
    project_id: string | null;
    title: string;
    status: 'draft' | 'open' | 'closed';
    openings: Generated<number>;
    closes_at: Date | null;
    closed_at: Date | null;
    created_at: Date;
  };
}
