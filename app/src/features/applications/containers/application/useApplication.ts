import { api, type Application } from '@creative-network/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { confirm } from '@/shared/components';
import { useApiMutation, useApiQuery, type ApiQuery } from '@/shared/services';

interface OpenApplication {
  query: ApiQuery<Application>;
  withdraw: () => Promise<void>;
}

/** Reads an application, and records that it was opened: at first, and again whenever news arrives on screen. */
export function useApplication(applicationId: string): OpenApplication {
  const params = { id: applicationId };
  const query = useApiQuery(api.getApplication, { params });
  const isFocused = useIsFocused();

  // A failure here loses nothing, since the next look records it.
  const view = useApiMutation(api.viewApplication, {
    refresh: ['jobs', 'notifications'],
    onError: () => true,
  });
  const recordView = useEffectEvent(() => view.mutate({ params }));
  const { id, status, hasNewMessage } = query.data ?? {};
  useEffect(() => {
    if (id && isFocused) recordView();
  }, [id, status, hasNewMessage, isFocused]);

  const withdrawal = useApiMutation(api.setApplicationStatus, {
    refresh: ['jobs'],
    successMessage: 'Application withdrawn',
  });
  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: 'Withdraw your application?',
      message:
        'The poster is told, and can no longer see your note, answers or files. You can apply again while the job is open.',
      confirmLabel: 'Withdraw application',
      destructive: true,
    });
    if (isSure) withdrawal.mutate({ params, body: { status: 'withdrawn' } });
  }

  return { query, withdraw };
}
