import type { Generated } from 'kysely';

export interface IdentityTables {
  credentials: { id: string; email: string; password_hash: string; created_at: Date };
  sign_in_state: {
    model: string;
    id: string;
    payload: string;
    grant_id: string | null;
    consumed: Generated<boolean>;
    expires_at: Date;
  };
  sign_in_attempts: { key: string; attempts: number; resets_at: Date };
}
