export default /* sql */ `
  create table applications (
    id uuid primary key,
    -- An application outlives its job, to tell the applicant that the job is gone.
    job_id uuid references jobs on delete set null,
    poster_id uuid references profiles on delete set null,
    applicant_id uuid not null references profiles on delete cascade,
    account_id uuid not null references accounts on delete cascade,
    -- What the applicant has been told.
    status text not null check (status in ('submitted', 'shortlisted', 'rejected', 'hired', 'withdrawn')),
    -- What the poster sees. It runs ahead of status while a decision can still be undone.
    review_status text not null check (review_status in ('submitted', 'shortlisted', 'rejected', 'hired', 'withdrawn')),
    cover_note text,
    -- Each answer carries its question as it was asked.
    answers jsonb not null default '[]',
    quote jsonb,
    search tsvector not null default '',
    seen_at timestamptz(3),
    -- Set once the poster has written, which lets the applicant reply.
    poster_wrote boolean not null default false,
    unread_by_poster boolean not null default false,
    unread_by_applicant boolean not null default false,
    lapse_announced boolean not null default false,
    created_at timestamptz(3) not null,
    constraint applications_once unique (job_id, account_id)
  );
  create index applications_job on applications (job_id, created_at desc, id desc);
  create index applications_review on applications (job_id, review_status, created_at desc, id desc);
  create index applications_applicant on applications (applicant_id, created_at desc, id desc);
  create index applications_account on applications (account_id);
  create index applications_poster on applications (poster_id, status);
  create index applications_waiting on applications (job_id)
    where status in ('submitted', 'shortlisted') and not lapse_announced;
  create trigger forget after delete on applications for each row execute function forget_subject();

  create table application_events (
    id uuid primary key default gen_random_uuid(),
    position bigint generated always as identity,
    application_id uuid not null references applications on delete cascade,
    kind text not null,
    -- Only messages have an author and a text.
    author_id uuid references profiles on delete cascade,
    text text,
    created_at timestamptz(3) not null
  );
  create index application_events_timeline on application_events (application_id, position desc);
  create index application_events_author on application_events (author_id) where author_id is not null;

  create table private_notes (
    application_id uuid primary key references applications on delete cascade,
    poster_id uuid not null references profiles on delete cascade,
    text text not null
  );
  create index private_notes_poster on private_notes (poster_id);

  -- Decisions that the applicant has not been told yet. An application's latest one counts.
  create table held_decisions (
    decision_id uuid not null,
    application_id uuid not null references applications on delete cascade,
    job_id uuid not null references jobs on delete cascade,
    position bigint generated always as identity,
    status text not null,
    message text,
    due_at timestamptz(3) not null,
    primary key (decision_id, application_id)
  );
  create index held_decisions_application on held_decisions (application_id, position desc);
  create index held_decisions_job on held_decisions (job_id);

  create table job_invitations (
    id uuid primary key,
    job_id uuid not null references jobs on delete cascade,
    invitee_id uuid not null references profiles on delete cascade,
    -- The sender's account, which the daily limit binds.
    account_id uuid not null references accounts on delete cascade,
    created_at timestamptz(3) not null,
    dismissed boolean not null default false,
    unique (job_id, invitee_id)
  );
  create index job_invitations_invitee on job_invitations (invitee_id, created_at desc, id desc);
  create index job_invitations_account on job_invitations (account_id, created_at);

  create table hiring_reminders (
    job_id uuid primary key references jobs on delete cascade,
    sent_at timestamptz(3) not null
  );
`;
