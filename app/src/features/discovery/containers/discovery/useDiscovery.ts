import {
  api,
  type ArtType,
  type DiscoveryLane,
  type Post,
  type ProfileCard,
} from '@creative-network/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { prefetchList, usePagedQuery, type PagedQuery } from '@/shared/services';

/** Only a refresh may change the order, so that going back finds every tile where it was. */
const HOLD_STILL = { staleTime: Infinity };

export interface DiscoveryView {
  lane: DiscoveryLane;
  discipline?: ArtType | undefined;
}

interface Discovery {
  view: DiscoveryView;
  setView: (view: DiscoveryView) => void;
  posts: PagedQuery<Post>;
  creators: PagedQuery<ProfileCard>;
}

const FIRST_VIEW: DiscoveryView = { lane: 'trending' };

export function prefetchDiscovery(): void {
  prefetchList(api.getDiscovery, { query: FIRST_VIEW });
  prefetchList(api.listRisingCreators, {});
}

export function useDiscovery(): Discovery {
  const [view, setView] = useState<DiscoveryView>(FIRST_VIEW);
  const posts = usePagedQuery(api.getDiscovery, { query: view }, HOLD_STILL);
  // The rail ignores the chips below it, which would otherwise move when it emptied.
  const creators = usePagedQuery(api.listRisingCreators, {}, HOLD_STILL);

  // An empty list has no place to lose, so it looks again on each visit.
  const navigation = useNavigation();
  const refreshIfEmpty = useEffectEvent(() => {
    for (const list of [posts, creators]) if (!list.isPending && list.items.length === 0) void list.refresh();
  });
  useEffect(() => {
    refreshIfEmpty();
    return navigation.addListener('focus', () => refreshIfEmpty());
  }, [navigation, view]);

  return { view, setView, posts, creators };
}
