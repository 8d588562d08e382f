import { api } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { choicesOf, EmptyState, IconButton, PagedList, Screen, Tabs } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useActiveProfile, useApiMutation, usePagedQuery, useUnread } from '@/shared/services';
import { NotificationRow } from '../../components/NotificationRow';
import { openNotification } from '../../services/openNotification';

const TABS = choicesOf({ all: 'All', unread: 'Unread' });

export function NotificationsScreen(): ReactElement {
  const [show, setShow] = useState<'all' | 'unread'>('all');
  const notifications = usePagedQuery(
    api.listNotifications,
    { query: { show } },
    { offline: show === 'all' },
  );
  const readAll = useApiMutation(api.readAllNotifications);
  const unreadFor = useUnread();
  const hasUnread = unreadFor(useActiveProfile().id).notifications > 0;

  const empty =
    show === 'all' ? (
      <EmptyState
        icon="notifications-outline"
        title="Nothing yet"
        message="Likes, comments, requests and news about jobs will show up here."
        action={{ label: 'Post your work', onPress: () => openScreen('Composer') }}
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title="You're all caught up"
        action={{ label: 'Show all', onPress: () => setShow('all') }}
      />
    );

  return (
    <Screen
      title="Notifications"
      left={
        <IconButton
          icon="md:done-all"
          label="Mark all as read"
          disabled={!hasUnread}
          onPress={() => readAll.mutate()}
        />
      }
    >
      <Tabs tabs={TABS} value={show} onChange={setShow} />
      <PagedList
        search={show}
        query={notifications}
        inset={0}
        gap={0}
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={openNotification} />
        )}
        empty={empty}
      />
    </Screen>
  );
}
