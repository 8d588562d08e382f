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
const newPassword = password.refine(
  (typed) => countCharacters(typed) >= SHORTEST_PASSWORD,
  `Use at least ${SHORTEST_PASSWORD} characters`,
);
const registerForm = signInForm.extend({ password: newPassword });
const changeForm = signInForm.extend({ newPassword });

type Credentials = z.output<typeof signInForm>;

async function admit<Form extends Credentials>(
  ctx: Context,
  form: z.ZodType<Form>,
  typed: unknown,
  address: string,
): Promise<Form> {
  const parsed = form.safeParse(typed);
  if (!parsed.success) throw invalidInput(parsed.error);
  await countAttempt(ctx, { email: parsed.data.email, address });
  return parsed.data;
}

function credentialsOf(
  ctx: Context,
  email: string,
): Promise<{ id: string; password_hash: string } | undefined> {
  return ctx.db
    .selectFrom('credentials')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

async function subjectFor(ctx: Context, typed: Credentials): Promise<string | null> {
  const known = await credentialsOf(ctx, typed.email);
  // An unknown email takes as long as a wrong password.
  if (!known) return hashPassword(typed.password).then(() => null);
  if (!(await passwordMatches(typed.password, known.password_hash))) return null;
  await forgiveAttempts(ctx, typed.email);
  return known.id;
}

function matched(subject: string | null): string {
  if (subject) return subject;
  throw new Refusal('invalid', 'That email and password do not match');
}

/** Returns the person's subject. */
export async function checkCredentials(ctx: Context, typed: unknown, address: string): Promise<string> {
  return matched(await subjectFor(ctx, await admit(ctx, signInForm, typed, address)));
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

/**
 * Signs the person out everywhere, and returns their new subject, or null if the old one is gone.
 * The subject changes so that codes and identity tokens won with the old password name nobody.
 */
async function replacePassword(ctx: Context, subject: string, password: string): Promise<string | null> {
  const hash = await hashPassword(password);
  return inTransaction(ctx, async (tx) => {
    const changed = await tx.db
      .updateTable('credentials')
      .set({ id: randomUUID(), password_hash: hash })
      .where('id', '=', subject)
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!changed) return null;
    const account = await tx.db
      .updateTable('accounts')
      .set({ provider_subject: changed.id })
      .where('issuer', '=', BUILT_IN_ISSUER)
      .where('provider_subject', '=', subject)
      .returning('id')
      .executeTakeFirst();
    if (account) await endAllSessions(tx, account.id);
    await forgiveAttempts(tx, changed.email);
    return changed.id;
  });
}

/** Returns the person's subject. */
export async function changePassword(ctx: Context, typed: unknown, address: string): Promise<string> {
  const form = await admit(ctx, changeForm, typed, address);
  return matched(await replacePassword(ctx, matched(await subjectFor(ctx, form)), form.newPassword));
}

/** Gives a person a new random password, which it returns. */
export async function resetPassword(ctx: Context, typedEmail: string): Promise<string> {
  const email = emailAddress.safeParse(typedEmail).data ?? typedEmail;
  const known = await credentialsOf(ctx, email);
  const random = randomBytes(12).toString('base64url');
  if (known && (await replacePassword(ctx, known.id, random))) return random;
  throw new Refusal('not_found', `Nobody signs in with a password as ${email}`);
}
