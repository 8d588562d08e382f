export default /* sql */ `
  create table connections (
    id uuid primary key,
    requester_id uuid not null references profiles on delete cascade,
    addressee_id uuid not null references profiles on delete cascade,
    status text not null check (status in ('pending', 'accepted', 'declined', 'withdrawn')),
    created_at timestamptz(3) not null,
    responded_at timestamptz(3),
    changed_at timestamptz(3) generated always as (coalesce(responded_at, created_at)) stored,
    check (requester_id <> addressee_id)
  );
  create unique index connections_pair
    on connections (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
    where status in ('pending', 'accepted');
  create index connections_requester on connections (requester_id, status, addressee_id);
  create index connections_addressee on connections (addressee_id, status, requester_id);
  create index connections_sent on connections (requester_id, status, changed_at desc, id desc);
  create index connections_received on connections (addressee_id, status, changed_at desc, id desc);

  create table blocks (
    blocker_id uuid not null references profiles on delete cascade,
    blocked_id uuid not null references profiles on delete cascade,
    blocked_account_id uuid not null references accounts on delete cascade,
    created_at timestamptz(3) not null,
    primary key (blocker_id, blocked_id)
  );
  create index blocks_account on blocks (blocked_account_id, blocker_id);
  create index blocks_blocked on blocks (blocked_id);
  create index blocks_newest on blocks (blocker_id, created_at desc, blocked_id desc);

  -- Posts, profiles and jobs that an account reported or marked "Not interested".
  create table hidden_items (
    account_id uuid not null references accounts on delete cascade,
    target_id uuid not null,
    primary key (account_id, target_id)
  );
  create index hidden_items_target on hidden_items (target_id);

  create table reports (
    id uuid primary key,
    reporter_id uuid not null references profiles on delete cascade,
    target_kind text not null check (target_kind in ('post', 'profile', 'job')),
    target_id uuid not null,
    -- The profile that is, or that wrote, the target.
    owner_id uuid not null references profiles on delete cascade,
    -- What the target said at the time, in case it is edited or deleted.
    excerpt text not null,
    reason text not null,
    note text,
    created_at timestamptz(3) not null,
    resolved_at timestamptz(3),
    unique (reporter_id, target_id)
  );
  create index reports_owner on reports (owner_id);
  create index reports_open on reports (created_at) where resolved_at is null;
`;
