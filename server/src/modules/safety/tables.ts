import type { ReportReason, ReportTarget } from '@creative-network/contract';

export interface SafetyTables {
  blocks: { blocker_id: string; blocked_id: string; blocked_account_id: string; created_at: Date };
  hidden_items: { account_id: string; target_id: string };
  reports: {
    id: string;
    reporter_id: string;
    target_kind: ReportTarget;
    target_id: string;
    owner_id: string;
    excerpt: string;
    reason: ReportReason;
    note: string | null;
    created_at: Date;
    resolved_at: Date | null;
  };
}
