import { api } from '@creative-network/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { EmptyState, IconButton, Screen, type ListHandle } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useActiveProfile, usePagedQuery, useUnread } from '@/shared/services';
import { ComposeButton, RoomForComposeButton } from '../../components/ComposeButton';
import { useLastPublished } from '../../services/published';
import { PostList } from '../card/PostList';

/** Apart from the screen, so that each profile starts at the top of its own feed. */
function Feed(): ReactElement {
  const feed = usePagedQuery(api.getFeed, {}, { offline: true });
  const list = useRef<ListHandle>(null);

  useEffect(() => useLastPublished.subscribe(() => list.current?.scrollToOffset({ offset: 0 })), []);

  return (
    <PostList
      ref={list}
      query={feed}
      footer={<RoomForComposeButton />}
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
      <ComposeButton />
      <Feed key={profileId} />
    </Screen>
  );
}
