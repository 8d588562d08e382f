import type { SignInOptions } from '@creative-network/contract';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Identity } from '../modules/accounts/sessions.ts';
import { cardRow, toCard } from '../modules/profiles/card.ts';

export const SAMPLE_ISSUER = 'sample';

/** The demo's accounts that anyone may sign in to, by subject. */
const OPEN_ACCOUNTS = {
  nadia_okafor: 'Producer with a studio and applicants to review',
  theo_lindqvist: 'Freelance illustrator with applications out',
  priya_raman: 'Art director looking for new talent',
  june_park: 'Newcomer with no connections yet',
};
const SUBJECTS = Object.keys(OPEN_ACCOUNTS);

const tokenFor = (subject: string): string => `${SAMPLE_ISSUER}:${subject}`;

export function sampleIdentity(ctx: Context, idToken: string): Identity | undefined {
  const subject = ctx.config.demo && SUBJECTS.find((each) => tokenFor(each) === idToken);
  return subject ? { issuer: SAMPLE_ISSUER, subject, email: null } : undefined;
}

export async function sampleAccounts(ctx: Context): Promise<SignInOptions['sampleAccounts']> {
  if (!ctx.config.demo) return [];
  const rows = await ctx.db
    .selectFrom('accounts')
    .innerJoin('profiles', 'profiles.account_id', 'accounts.id')
    .select(['provider_subject as subject', cardRow('profiles').as('card')])
    .where('issuer', '=', SAMPLE_ISSUER)
    .where('provider_subject', '=', sql<string>`any(${SUBJECTS}::text[])`)
    .where('profiles.kind', '=', 'personal')
    .execute();
  return Object.entries(OPEN_ACCOUNTS).flatMap(([subject, description]) =>
    rows
      .filter((row) => row.subject === subject)
      .map(({ card }) => ({ idToken: tokenFor(subject), description, profile: toCard(ctx, card) })),
  );
}
