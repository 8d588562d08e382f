export interface ConnectionTables {
  connections: {
    id: string;
    requester_id: string;
    addressee_id: string;
    status: 'pending' | 'accepted' | 'declined' | 'withdrawn';
    created_at: Date;
    responded_at: Date | null;
  };
}
