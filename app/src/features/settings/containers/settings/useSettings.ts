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
  type ApiQuery,
} from '@/shared/services';

interface Settings {
  notifications: ApiQuery<NotificationSettings>;
  setNotifying: (category: NotificationCategory, isOn: boolean) => void;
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

export function useSettings(): Settings {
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
