import { api, type SignInOptions } from '@creative-network/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, showError, showToast, signIn, useApiQuery, useProfiles } from '@/shared/services';
import { returnFromProvider, visitProvider } from '../../services/provider';

interface Welcome {
  sampleAccounts: SignInOptions['sampleAccounts'];
  /** The session ended without a sign-out, so the device still holds the account's drafts. */
  hasLapsed: boolean;
  isBusy: boolean;
  signInWithProvider: () => void;
  signInWithSample: (idToken: string) => void;
}

type TokenSource = () => Promise<string | null>;

async function askProvider(): Promise<string | null> {
  return visitProvider(await call(api.getSignInOptions));
}

async function signInFrom(source: TokenSource): Promise<void> {
  const idToken = await source();
  if (idToken && (await signIn(idToken)).restored) showToast('Welcome back. Your account has been restored.');
}

export function useWelcome(): Welcome {
  const options = useApiQuery(api.getSignInOptions);
  const knownProfiles = useProfiles();
  const { mutateAsync, isPending } = useMutation({ mutationFn: signInFrom });

  function start(source: TokenSource): void {
    mutateAsync(source).catch((error: unknown) => showError(error, () => start(source)));
  }

  useEffect(() => {
    mutateAsync(returnFromProvider).catch((error: unknown) => showError(error));
  }, [mutateAsync]);

  return {
    sampleAccounts: options.data?.sampleAccounts ?? [],
    hasLapsed: knownProfiles.length > 0 && !isPending,
    isBusy: isPending,
    signInWithProvider: () => start(askProvider),
    signInWithSample: (idToken) => start(() => Promise.resolve(idToken)),
  };
}
