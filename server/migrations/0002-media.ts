export default /* sql */ `
  create table media (
    id uuid primary key,
    account_id uuid not null references accounts on delete cascade,
    kind text not null check (kind in ('image', 'video', 'document')),
    mime text not null,
    size_bytes integer not null,
    name text not null,
    width integer,
    height integer,
    duration_sec integer,
    placeholder text,
    created_at timestamptz(3) not null,
    first_attached_at timestamptz(3)
  );
  create index media_account on media (account_id);

  -- One row for each place where an upload is shown. Ids are unique across tables, so subject_id alone names the place.
  create table media_refs (
    subject_id uuid not null,
    slot text not null,
    position integer not null,
    media_id uuid not null references media on delete cascade,
    alt text,
    primary key (subject_id, slot, position)
  );
  create index media_refs_media on media_refs (media_id);

  -- Stands in for a foreign key on the tables that can point at any kind of thing.
  create function forget_subject() returns trigger language plpgsql as $$
  begin
    delete from media_refs where subject_id = old.id;
    delete from notifications where target_id = old.id;
    delete from hidden_items where target_id = old.id;
    return null;
  end $$;
`;
