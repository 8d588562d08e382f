import { z } from 'zod';

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** An IANA name. Bare offsets are refused, because PostgreSQL reads their sign the other way round. */
export const timeZone = z
  .string()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, { error: 'Unknown time zone', abort: true })
  .refine(isTimeZone, 'Unknown time zone');
