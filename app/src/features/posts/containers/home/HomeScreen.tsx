import { api, type Post } from '@creative-network/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { EmptyState, FloatingButton, IconButton, Screen } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useActiveProfile, usePagedQuery, useUnread } from '@/shared/services';
import { useLastPublished } from '../../services/published';
import { PostList } from '../card/PostList';

export function HomeScreen(): ReactElement {
  const profileId = useActiveProfile().id;
  const feed = usePagedQuery(api.getFeed, {}, { offline: true });
  const { messages } = useUnread()(profileId);
  const list = useRef<FlashListRef<Post>>(null);

  useEffect(() => useLastPublished.subscribe(() => list.current?.scrollToOffset({ offset: 0 })), []);

  return (
    <Screen
      title="Home"
      left={<IconButton icon="md:search" label="Search" onPress={() => openScreen('Search')} />}
      actions={
        <IconButton icon="md:chat" label="Inbox" badge={messages} onPress={() => openScreen('Inbox')} />
      }
    >
      <PostList
        key={profileId}
        ref={list}
        query={feed}
        underFloatingButton
        empty={
          <EmptyState
            icon="people-outline"
            title="Connect with creatives to fill your feed"
            message="Posts from your connections and groups show here, along with your own."
            action={{
              label: 'Discover People',
              onPress: () => openScreen('Network', { tab: 'suggestions' }),
            }}
          />
        }
      />
      <FloatingButton label="New post" onPress={() => openScreen('Composer')} />
    </Screen>
  );
}
