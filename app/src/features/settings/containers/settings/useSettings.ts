import {
  api,
  LIMITS,
  type NotificationCategory,
  type NotificationSettings,
} from '@creative-network/contract';
import { confirm } from '@/shared/components';
import {
  countUnsent,
  forgetAccount,
  plural,
  showToast,
  signOut,
  updateCached,
  useApiMutation,
  useApiQuery,
  useProfiles,
  type ApiQuery,
} from '@/shared/services';

interface Settings {
  notifications: ApiQuery<NotificationSettings>;
  setNotifying: (category: NotificationCategory, isOn: boolean) => void;
  /** False with an outside provider, and for a sample account. */
  hasPassword: boolean;
  askToChangePassword: () => Promise<void>;
  askToSignOut: () => Promise<void>;
  askToDelete: () => Promise<void>;
}

async function askToSignOut(): Promise<void> {
  const unsent = countUnsent();
  const isAgreed =
    unsent === 0 ||
    (await confirm({
      title: `Sign out and lose ${plural(unsent, 'unsent item')}?`,
      message: 'Drafts, and messages, likes or saves that are still waiting, are removed from this device.',
      confirmLabel: 'Sign out anyway',
      destructive: true,
    }));
  if (isAgreed) await signOut();
}

async function askToChangePassword(): Promise<void> {
  const isAgreed = await confirm({
    title: 'Change your password',
    message:
      'Sign out, then choose "Change your password" on the sign-in page. It signs you out on your other devices too.',
    confirmLabel: 'Sign out',
  });
  if (isAgreed) await askToSignOut();
}

export function useSettings(): Settings {
  const signIn = useApiQuery(api.getSignInOptions).data;
  const [personal] = useProfiles();
  const notifications = useApiQuery(api.getNotificationSettings);
  const update = useApiMutation(api.updateNotificationSettings, {
    onSuccess: (saved) => updateCached(api.getNotificationSettings, () => saved),
  });
  const deletion = useApiMutation(api.deleteAccount, {
    onSuccess: async () => {
      await forgetAccount();
      showToast(`Account deleted. Sign in within ${LIMITS.deletionGraceDays} days to restore it.`);
    },
  });

  return {
    notifications,
    setNotifying: (category, isOn) => update.mutate({ body: { [category]: isOn } }),
    hasPassword:
      signIn?.hasPasswords === true &&
      signIn.sampleAccounts.every(({ profile }) => profile.id !== personal?.id),
    askToChangePassword,
    askToSignOut,
    askToDelete: async () => {
      const isAgreed = await confirm({
        title: 'Delete your account?',
        message: `All your profiles are hidden at once. After ${LIMITS.deletionGraceDays} days they are removed for good, with your posts, jobs, uploads and messages. Signing in before then restores everything.`,
        confirmLabel: 'Delete my account',
        destructive: true,
      });
      if (isAgreed) deletion.mutate();
    },
  };
}
