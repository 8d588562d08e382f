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
    -- The widths at which stills are stored, rising.
    stills integer[] not null default '{}',
    created_at timestamptz(3) not null,
    first_attached_at timestamptz(3),
    -- Something has let go of it since the sweep last looked.
    released boolean not null default false
  );
  create index media_account on media (account_id) include (size_bytes);
  create index media_unattached on media (created_at) where first_attached_at is null;
  create index media_released on media (id) where released;

  -- Uploads whose files have no row: deleted ones (due at once), and those still being stored (due if that never ends).
  create table media_trash (media_id uuid primary key, due_at timestamptz(3));

  create function trash_media() returns trigger language plpgsql as $$
  begin
    insert into media_trash (media_id) values (old.id) on conflict (media_id) do update set due_at = null;
    return null;
  end $$;
  create trigger trash after delete on media for each row execute function trash_media();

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

  create function release_media() returns trigger language plpgsql as $$
  begin
    update media set released = true where id = old.media_id;
    return null;
  end $$;
  create trigger release after delete on media_refs for each row execute function release_media();

  -- Stands in for a foreign key on the tables that can point at any kind of thing.
  create function forget_subject() returns trigger language plpgsql as $$
  begin
    delete from media_refs where subject_id = old.id;
    delete from notifications where target_id = old.id;
    delete from hidden_items where target_id = old.id;
    return null;
  end $$;
`;
