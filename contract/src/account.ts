import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { profileCard } from './profile-card.ts';
import { profile } from './profiles.ts';
import { timeZone } from './rules/time-zone.ts';

/** The phone app's URL scheme. Sign-in returns to `<scheme>://sign-in` there, and to `/app/sign-in` on the web. */
export const APP_SCHEME = 'org.creativenetwork.app';
export const SIGN_IN_PATH = 'sign-in';

export const signInOptions = z.object({
  /** An OpenID Connect issuer: the server's own, or the one that the operator set. */
  issuer: z.url(),
  clientIds: z.object({ web: z.string(), native: z.string() }),
  /** The provider is the server's own, whose sign-in page can change a password. */
  hasPasswords: z.boolean(),
  /** One-tap sample accounts. Empty outside demo mode. */
  sampleAccounts: z.array(z.object({ idToken: z.string(), description: z.string(), profile: profileCard })),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const session = z.object({
  token: z.string(),
  /** The account has no personal profile yet. */
  isNew: z.boolean(),
  /** This sign-in called off the account's deletion. */
  restored: z.boolean(),
  /** The same at each sign-in of one account, so that a device knows it even before it has a profile. */
  accountKey: z.string(),
});
export type Session = z.infer<typeof session>;

/** The personal profile comes first. */
export const me = z.object({
  profiles: z.array(profile.omit({ links: true, rate: true, relationship: true, counts: true })),
});
export type Me = z.infer<typeof me>;

export const accountEndpoints = endpoints('account', {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server is ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Where to sign in',
    access: 'public',
    reply: signInOptions,
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    summary: "Exchange the provider's identity token for a session token",
    access: 'public',
    body: z.object({ idToken: z.string('An identity token is required').min(1).max(16_384) }),
    reply: session,
  },
  signOut: { method: 'DELETE', path: '/auth/session', summary: 'Sign out', access: 'account' },
  getMe: { method: 'GET', path: '/me', summary: 'Your profiles', access: 'account', reply: me },
  reportTimeZone: {
    method: 'PUT',
    path: '/me/time-zone',
    summary: "Report the device's time zone, which decides your day",
    access: 'account',
    body: z.object({ timeZone }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account. Signing in within 30 days restores it',
    access: 'account',
  },
});
