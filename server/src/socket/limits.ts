import { MB } from '@creative-network/contract';

export const SOCKET_LIMITS = {
  /** Room for the longest message, at 32 bytes a character. */
  frameBytes: MB / 4,
  authMilliseconds: 10_000,
  heartbeatMilliseconds: 30_000,
  /** On each server. */
  socketsPerAccount: 20,
  framesPerMinute: 1_200,
  /** Received and not yet handled. */
  waitingBytes: 2 * MB,
  /** Sent and not yet read by the client. */
  unreadBytes: 2 * MB,
} as const;
