import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    id: string;
    kind: 'direct' | 'group';
    group_id: string | null;
    first_id: string | null;
    second_id: string | null;
    last_sequence: Generated<number>;
    last_message_at: Date | null;
  };
  conversation_members: {
    conversation_id: string;
    profile_id: string;
    last_read_sequence: Generated<number>;
  };
  messages: {
    id: string;
    conversation_id: string;
    sequence: number;
    sender_id: string;
    text: string | null;
    client_id: string;
    created_at: Date;
  };
}
