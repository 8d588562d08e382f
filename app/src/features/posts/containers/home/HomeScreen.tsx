import { api, type Post } from '@creative-network/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { EmptyState, FloatingButton, IconButton, Screen, useIsReadingOn } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useActiveProfile, usePagedQuery, useUnread } from '@/shared/services';
import { useLastPublished } from '../../services/published';
import { PostList } from '../card/PostList';

/** Apart from the screen, so that each profile starts at the top of its own feed. */
function Feed(): ReactElement {
  const feed = usePagedQuery(api.getFeed, {}, { offline: true });
  const list = useRef<FlashListRef<Post>>(null);
  const [isReadingOn, onScroll] = useIsReadingOn();

  useEffect(() => useLastPublished.subscribe(() => list.current?.scrollToOffset({ offset: 0 })), []);

  return (
    <>
      <PostList
        ref={list}
        query={feed}
        underFloatingButton
        onScroll={onScroll}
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
      {!isReadingOn && <FloatingButton label="New post" onPress={() => openScreen('Composer')} />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const profileId = useActiveProfile().id;
  const { messages } = useUnread()(profileId);
  return (
    <Screen
      title="Home"
      left={<IconButton icon="md:search" label="Search" onPress={() => openScreen('Search')} />}
      actions={
        <IconButton icon="md:chat" label="Inbox" badge={messages} onPress={() => openScreen('Inbox')} />
      }
    >
      <Feed key={profileId} />
    </Screen>
  );
}
