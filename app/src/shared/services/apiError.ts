import type { ErrorBody, ErrorCode } from '@creative-network/contract';

/** The server's refusal, or `network` when no answer came. */
export class ApiError extends Error {
  readonly code: ErrorCode | 'network';
  readonly status: number;
  readonly fields: Record<string, string>;
  readonly existingId: string | undefined;

  constructor(status: number, body: Omit<ErrorBody, 'code'> & { code: ApiError['code'] }) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.existingId = body.existingId;
  }

  /** The same request may well work later. */
  get isTemporary(): boolean {
    return this.code === 'network' || this.code === 'rate_limited' || this.status >= 500;
  }
}

/** The app is back at Welcome, which says why, so there is nothing to show or to retry. */
export function hasEndedSession(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong';
}
