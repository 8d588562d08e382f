import type { DatabaseLocation } from './platform/database/index.ts';

export interface Config {
  /** How clients reach the server, without a trailing slash. */
  publicUrl: string;
  dataDir: string;
  database: DatabaseLocation;
  /** An outside provider in place of the built-in one. */
  oidc: { issuer: string; clientIds: string[] } | null;
  rateLimits: boolean;
  /** Offers one-tap sample accounts. */
  demo?: boolean;
}
