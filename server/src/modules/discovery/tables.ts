export interface DiscoveryTables {
  rankings: { id: string; ids: Buffer; kept_until: Date };
}
