import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { fromNow, MINUTE } from '../platform/clock.ts';

const WINDOW = 15 * MINUTE;
const PER_EMAIL_AND_ADDRESS = 10;
// Higher, so that one stranger guessing cannot lock the owner out.
const PER_EMAIL = 50;
// A school or studio shares one address.
const PER_ADDRESS = 200;

interface Attempt {
  email: string;
  address: string;
}

export class TooManyAttempts extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(milliseconds: number) {
    const minutes = Math.ceil(milliseconds / MINUTE);
    super(
      'rate_limited',
      `Too many attempts. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
    );
    this.retryAfterSeconds = Math.ceil(milliseconds / 1000);
  }
}

const digest = (value: string): string => createHash('sha256').update(value).digest('hex');

async function count(ctx: Context, key: string, limit: number): Promise<void> {
  const now = ctx.clock.now();
  const stillRuns = sql`sign_in_attempts.resets_at > ${now}`;
  const counted = await ctx.db
    .insertInto('sign_in_attempts')
    .values({ key, attempts: 1, resets_at: fromNow(ctx.clock, WINDOW) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${stillRuns} then sign_in_attempts.attempts + 1 else 1 end`,
        resets_at: sql`case when ${stillRuns} then sign_in_attempts.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['attempts', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (counted.attempts > limit) throw new TooManyAttempts(counted.resets_at.getTime() - now.getTime());
}

/** Call it before checking a password, so that guesses sent side by side all count. */
export async function countAttempt(ctx: Context, { email, address }: Attempt): Promise<void> {
  if (ctx.config.rateLimits) await count(ctx, digest(address), PER_ADDRESS);
  await count(ctx, digest(email) + digest(address), PER_EMAIL_AND_ADDRESS);
  await count(ctx, digest(email), PER_EMAIL);
}

export async function forgiveAttempts(ctx: Context, email: string): Promise<void> {
  await ctx.db.deleteFrom('sign_in_attempts').where('key', '^@', digest(email)).execute();
}
