export interface ApplicationTables {
  applications: {
    id: string;
    job_id: string | null;
    poster_id: string | null;
    applicant_id: string;
    account_id: string;
    status: 'submitted' | 'shortlisted' | 'rejected' | 'hired' | 'withdrawn';
    seen_at: Date | null;
    created_at: Date;
  };
}
