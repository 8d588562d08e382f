export default /* sql */ `
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    recipient_id uuid not null references profiles on delete cascade,
    type text not null,
    target_id uuid not null,
    -- The latest distinct actors, newest first.
    actor_ids uuid[] not null,
    detail text,
    count integer not null default 1,
    read_at timestamptz(3),
    created_at timestamptz(3) not null,
    unique (target_id, recipient_id, type)
  );
  create index notifications_recipient on notifications (recipient_id, created_at desc, id desc);
`;
