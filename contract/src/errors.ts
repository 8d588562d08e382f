import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  /** The `clientId` was used before with another body. `existingId` names what it made. */
  already_created: 409,
  handle_taken: 409,
  job_closed: 409,
  already_applied: 409,
  limit_reached: 409,
  /** A cursor into a ranking that is no longer kept. Start the list again. */
  cursor_expired: 410,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** A message for each field at fault, by its dotted path, such as `roles.2.title`. */
  fields: z.record(z.string(), z.string()).optional(),
  existingId: z.uuid().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
