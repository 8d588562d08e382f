import type { NotificationCategory } from '@creative-network/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  secrets: { name: string; value: string };
  accounts: {
    id: string;
    issuer: string;
    provider_subject: string;
    email: string | null;
    time_zone: Generated<string>;
    muted_notifications: Generated<NotificationCategory[]>;
    created_at: Date;
    deleted_at: Date | null;
    suspended_at: Date | null;
  };
  sessions: { id: string; account_id: string; token_hash: Buffer; created_at: Date; expires_at: Date };
  device_tokens: {
    token: string;
    account_id: string;
    session_id: string;
    platform: string;
    updated_at: Date;
  };
  client_requests: {
    account_id: string;
    owner_id: string;
    route: string;
    client_id: string;
    body_hash: Buffer;
    result_id: string;
  };
}
