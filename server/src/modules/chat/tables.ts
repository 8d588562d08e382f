export interface ChatTables {
  conversations: {
    id: string;
    kind: 'direct' | 'group';
    group_id: string | null;
    last_message_at: Date | null;
  };
  conversation_members: { conversation_id: string; profile_id: string; last_read_at: Date | null };
  messages: {
    id: string;
    conversation_id: string;
    sender_id: string;
    text: string | null;
    client_id: string;
    created_at: Date;
  };
}
