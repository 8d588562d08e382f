import { randomBytes, randomUUID } from 'node:crypto';
import { countCharacters, requiredText } from '@creative-network/contract';
import { z } from 'zod';
import { inTransaction, type Context } from '../context.ts';
import { fieldRefusal, Refusal } from '../errors.ts';
import { invalidInput } from '../http/validation.ts';
import { endAllSessions } from '../modules/accounts/sessions.ts';
import { countAttempt, forgiveAttempts } from './attempts.ts';
import { hashPassword, passwordMatches } from './passwords.ts';

/** Stands for the built-in provider in accounts, so that they outlive a change of the server's address. */
export const BUILT_IN_ISSUER = 'built-in';
export const SHORTEST_PASSWORD = 8;

const emailAddress = requiredText('Email', 254)
  .normalize()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address, like name@example.com');
const password = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(1_024, 'This password is too long');
const signInForm = z.object({ email: emailAddress, password });
const registerForm = signInForm.extend({
  password: password.refine(
    (typed) => countCharacters(typed) >= SHORTEST_PASSWORD,
    `Use at least ${SHORTEST_PASSWORD} characters`,
  ),
});

async function admit(
  ctx: Context,
  form: typeof signInForm,
  typed: unknown,
  address: string,
): Promise<z.output<typeof signInForm>> {
  const parsed = form.safeParse(typed);
  if (!parsed.success) throw invalidInput(parsed.error);
  await countAttempt(ctx, { email: parsed.data.email, address });
  return parsed.data;
}

async function subjectFor(ctx: Context, typed: z.output<typeof signInForm>): Promise<string | null> {
  const known = await ctx.db
    .selectFrom('credentials')
    .select(['id', 'password_hash'])
    .where('email', '=', typed.email)
    .executeTakeFirst();
  // An unknown email takes as long as a wrong password.
  if (!known) return hashPassword(typed.password).then(() => null);
  if (!(await passwordMatches(typed.password, known.password_hash))) return null;
  await forgiveAttempts(ctx, typed.email);
  return known.id;
}

/** Returns the person's subject. */
export async function checkCredentials(ctx: Context, typed: unknown, address: string): Promise<string> {
  const subject = await subjectFor(ctx, await admit(ctx, signInForm, typed, address));
  if (subject) return subject;
  throw new Refusal('invalid', 'That email and password do not match');
}

/** Returns the new person's subject. Sending the same form again, as after a lost reply, signs them in. */
export async function register(ctx: Context, typed: unknown, address: string): Promise<string> {
  const form = await admit(ctx, registerForm, typed, address);
  const created = await ctx.db
    .insertInto('credentials')
    .values({
      id: randomUUID(),
      email: form.email,
      password_hash: await hashPassword(form.password),
      created_at: ctx.clock.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  const subject = created?.id ?? (await subjectFor(ctx, form));
  if (subject) return subject;
  throw fieldRefusal('email', 'This email already has an account. Sign in instead.', 'conflict');
}

export async function emailOf(ctx: Context, subject: string): Promise<string | undefined> {
  const known = await ctx.db
    .selectFrom('credentials')
    .select('email')
    .where('id', '=', subject)
    .executeTakeFirst();
  return known?.email;
}

/** Gives a person a new random password, which it returns, and signs them out everywhere. */
export async function resetPassword(ctx: Context, typedEmail: string): Promise<string> {
  const email = emailAddress.safeParse(typedEmail).data ?? typedEmail;
  const newPassword = randomBytes(12).toString('base64url');
  const hash = await hashPassword(newPassword);
  await inTransaction(ctx, async (tx) => {
    const changed = await tx.db
      .updateTable('credentials')
      .set({ password_hash: hash })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw new Refusal('not_found', `Nobody signs in with a password as ${email}`);
    const account = await tx.db
      .selectFrom('accounts')
      .select('id')
      .where('issuer', '=', BUILT_IN_ISSUER)
      .where('provider_subject', '=', changed.id)
      .executeTakeFirst();
    if (account) await endAllSessions(tx, account.id);
    await forgiveAttempts(tx, email);
  });
  return newPassword;
}
