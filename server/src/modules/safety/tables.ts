export interface SafetyTables {
  blocks: { blocker_id: string; blocked_id: string; blocked_account_id: string; created_at: Date };
  hidden_items: { account_id: string; target_id: string };
}
