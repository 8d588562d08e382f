import type { NotificationType } from '@creative-network/contract';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    recipient_id: string;
    type: NotificationType;
    target_id: string;
    actor_ids: string[];
    detail: string | null;
    count: Generated<number>;
    read_at: Date | null;
    created_at: Date;
  };
}
