export default /* sql */ `
  create table applications (
    id uuid primary key,
    -- An application outlives its job, to tell the applicant that the job is gone.
    job_id uuid references jobs on delete set null,
    poster_id uuid references profiles on delete set null,
    applicant_id uuid not null references profiles on delete cascade,
    account_id uuid not null references accounts on delete cascade,
    status text not null check (status in ('submitted', 'shortlisted', 'rejected', 'hired', 'withdrawn')),
    seen_at timestamptz(3),
    created_at timestamptz(3) not null,
    constraint applications_once unique (job_id, account_id)
  );
  create trigger forget after delete on applications for each row execute function forget_subject();
`;
