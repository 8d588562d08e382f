import type { ProfileCard } from '@creative-network/contract';
import { create } from 'zustand';
import { forgetToken } from '../device/tokenStore';
import { createAccountStore } from './accountStore';

interface Identity {
  /** The personal profile comes first, and its id stands for the account. */
  profiles: ProfileCard[];
  activeProfileId: string | null;
  /** Stands for an account that has no profile yet. */
  accountKey?: string;
}

export const useIdentity = createAccountStore<Identity>('identity', { profiles: [], activeProfileId: null });

export const useSessionToken = create<{ token: string | null }>(() => ({ token: null }));

export function sessionToken(): string | null {
  return useSessionToken.getState().token;
}

/** Returns to Welcome. What the device holds stays, in case the same account signs in again. */
export function dropSession(): void {
  useSessionToken.setState({ token: null });
  void forgetToken();
}

export function activeProfileId(): string | null {
  return useIdentity.getState().activeProfileId;
}

export function switchProfile(profileId: string): void {
  useIdentity.setState({ activeProfileId: profileId });
}

export function setProfiles(profiles: ProfileCard[]): void {
  const active = profiles.find((profile) => profile.id === activeProfileId()) ?? profiles[0];
  useIdentity.setState({ profiles, activeProfileId: active?.id ?? null });
}

/** All of the account's profiles, the personal one first. */
export function useProfiles(): ProfileCard[] {
  return useIdentity((identity) => identity.profiles);
}

/** For screens behind Onboarding, where there always is one. */
export function useActiveProfile(): ProfileCard {
  const active = useIdentity(({ profiles, activeProfileId: id }) => profiles.find((own) => own.id === id));
  if (!active) throw new Error('No profile is active');
  return active;
}

/** "Own" is judged by account, whichever profile is active. */
export function useIsOwnProfile(profileId: string | undefined): boolean {
  return useIdentity(({ profiles }) => profiles.some((own) => own.id === profileId));
}

export type SessionStage = 'signedOut' | 'onboarding' | 'signedIn';

export function useSessionStage(): SessionStage {
  const hasToken = useSessionToken((session) => session.token !== null);
  const hasProfile = useIdentity((identity) => identity.activeProfileId !== null);
  if (!hasToken) return 'signedOut';
  return hasProfile ? 'signedIn' : 'onboarding';
}
