export default /* sql */ `
  create table conversations (
    id uuid primary key,
    kind text not null check (kind in ('direct', 'group')),
    group_id uuid unique references groups on delete cascade,
    last_message_at timestamptz(3)
  );
  create trigger forget after delete on conversations for each row execute function forget_subject();

  create table conversation_members (
    conversation_id uuid not null references conversations on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    last_read_at timestamptz(3),
    primary key (conversation_id, profile_id)
  );

  create table messages (
    id uuid primary key,
    conversation_id uuid not null references conversations on delete cascade,
    sender_id uuid not null references profiles on delete cascade,
    text text,
    client_id uuid not null,
    created_at timestamptz(3) not null,
    unique (sender_id, client_id)
  );
  create trigger forget after delete on messages for each row execute function forget_subject();
`;
