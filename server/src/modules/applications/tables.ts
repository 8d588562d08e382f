type Status = 'submitted' | 'shortlisted' | 'rejected' | 'hired' | 'withdrawn';

export interface ApplicationTables {
  applications: {
    id: string;
    job_id: string | null;
    poster_id: string | null;
    applicant_id: string;
    account_id: string;
    status: Status;
    review_status: Status;
    seen_at: Date | null;
    created_at: Date;
  };
}
