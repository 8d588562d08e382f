export default /* sql */ `
  create extension if not exists pg_trgm;
  create extension if not exists btree_gin;

  create table secrets (name text primary key, value text not null);

  create table accounts (
    id uuid primary key,
    issuer text not null,
    provider_subject text not null,
    email text,
    time_zone text not null default 'UTC',
    muted_notifications text[] not null default '{}',
    created_at timestamptz(3) not null,
    deleted_at timestamptz(3),
    suspended_at timestamptz(3),
    unique (issuer, provider_subject)
  );
  create index accounts_deleted on accounts (deleted_at) where deleted_at is not null;

  create table sessions (
    id uuid primary key,
    account_id uuid not null references accounts on delete cascade,
    token_hash bytea not null unique,
    created_at timestamptz(3) not null,
    expires_at timestamptz(3) not null
  );
  create index sessions_account on sessions (account_id);

  create table device_tokens (
    token text primary key,
    account_id uuid not null references accounts on delete cascade,
    session_id uuid not null references sessions on delete cascade,
    platform text not null,
    updated_at timestamptz(3) not null
  );
  create index device_tokens_session on device_tokens (session_id);
  create index device_tokens_account on device_tokens (account_id);

  -- What each clientId made. The owner is the acting profile, or the account where there is none.
  create table client_requests (
    account_id uuid not null references accounts on delete cascade,
    owner_id uuid not null,
    route text not null,
    client_id uuid not null,
    body_hash bytea not null,
    result_id uuid not null,
    primary key (account_id, owner_id, route, client_id)
  );
`;
