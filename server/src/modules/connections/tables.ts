import type { ConnectionStatus } from '@creative-network/contract';
import type { GeneratedAlways } from 'kysely';

export interface ConnectionTables {
  connections: {
    id: string;
    requester_id: string;
    addressee_id: string;
    status: ConnectionStatus;
    created_at: Date;
    responded_at: Date | null;
    changed_at: GeneratedAlways<Date>;
  };
}
