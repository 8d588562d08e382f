export default /* sql */ `
  -- The built-in provider's people. The id is the subject of their identity tokens.
  create table credentials (
    id uuid primary key,
    email text not null unique,
    password_hash text not null,
    created_at timestamptz(3) not null
  );

  create function forget_credentials() returns trigger language plpgsql as $$
  begin
    delete from credentials where id = old.provider_subject::uuid;
    return null;
  end $$;
  create trigger forget_credentials after delete on accounts
    for each row when (old.issuer = 'built-in') execute function forget_credentials();

  -- Sign-ins under way.
  create table sign_in_state (
    model text not null,
    id text not null,
    payload text not null,
    grant_id text,
    consumed boolean not null default false,
    expires_at timestamptz(3) not null,
    primary key (model, id)
  );

  -- The key is a hash of what is being counted.
  create table sign_in_attempts (key text primary key, attempts integer not null, resets_at timestamptz(3) not null);
`;
