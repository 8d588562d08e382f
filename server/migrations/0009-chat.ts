export default /* sql */ `
  create table conversations (
    id uuid primary key,
    kind text not null check (kind in ('direct', 'group')),
    group_id uuid unique references groups on delete cascade,
    -- The two sides of a direct conversation, lower id first.
    first_id uuid references profiles on delete set null,
    second_id uuid references profiles on delete set null,
    last_sequence integer not null default 0,
    last_message_at timestamptz(3),
    unique (first_id, second_id)
  );
  create index conversations_second on conversations (second_id);
  create trigger forget after delete on conversations for each row execute function forget_subject();

  create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    last_read_sequence integer not null default 0,
    primary key (conversation_id, profile_id)
  );
  create index conversation_members_profile on conversation_members (profile_id);

  create table messages (
    id uuid primary key,
    conversation_id uuid not null references conversations on delete cascade,
    sequence integer not null,
    sender_id uuid not null references profiles on delete cascade,
    text text,
    client_id uuid not null,
    created_at timestamptz(3) not null,
    unique (conversation_id, sequence),
    constraint messages_once unique (sender_id, client_id)
  );
  create trigger forget after delete on messages for each row execute function forget_subject();
`;
