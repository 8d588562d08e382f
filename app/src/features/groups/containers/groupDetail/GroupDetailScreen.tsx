import { api, type Group, type Membership } from '@creative-network/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PostList } from '@/features/posts';
import { EmptyState, IconTabs, QueryView, Screen } from '@/shared/components';
import { openScreen, replaceScreen, type ScreenProps } from '@/shared/routes';
import { useApiQuery, usePagedQuery } from '@/shared/services';
import { GroupHeader } from '../../components/GroupHeader';
import { GroupActions } from './GroupActions';
import { GroupOptions } from './GroupOptions';
import { InviteSheet } from './InviteSheet';
import { MemberList } from './MemberList';

const TABS = [
  { value: 'posts', label: 'Posts', icon: 'md:article' },
  { value: 'active', label: 'Members', icon: 'md:people' },
] as const;
const ADMIN_TABS = [
  ...TABS,
  { value: 'invited', label: 'Invited', icon: 'md:person-add' },
  { value: 'removed', label: 'Removed', icon: 'md:person-off' },
] as const;

function GroupFeed({ group, header }: { group: Group; header: ReactNode }): ReactElement {
  const posts = usePagedQuery(api.listGroupPosts, { params: { id: group.id } });
  const write = {
    label: 'Write the first post',
    onPress: () => openScreen('Composer', { groupId: group.id }),
  };
  const isMember = group.membership?.status === 'active';
  return (
    <PostList
      hideGroup
      query={posts}
      header={header}
      empty={
        <EmptyState
          icon="images-outline"
          title="No posts yet"
          {...(isMember ? { action: write } : { message: 'Members can post here.' })}
        />
      }
    />
  );
}

function GroupPage({ group }: { group: Group }): ReactElement {
  const [chosen, setChosen] = useState<'posts' | Membership['status']>('posts');
  const [isInviting, setIsInviting] = useState(false);
  const isClosed = group.privacy === 'private' && group.membership?.status !== 'active';
  const tabs = group.membership?.role === 'admin' ? ADMIN_TABS : TABS;
  const tab = tabs.some(({ value }) => value === chosen) ? chosen : 'posts';

  const header = (
    <GroupHeader group={group}>
      <GroupActions group={group} onInvite={() => setIsInviting(true)} />
      {!isClosed && <IconTabs tabs={tabs} value={tab} onChange={setChosen} />}
    </GroupHeader>
  );

  if (isClosed) {
    const message = 'Its posts, members and chat are for members only. Any member can invite you.';
    return (
      <ScrollView tabIndex={0}>
        {header}
        <EmptyState
          icon="lock-closed-outline"
          title="This group is private"
          message={group.membership?.status === 'invited' ? 'Accept the invitation to see inside.' : message}
        />
      </ScrollView>
    );
  }
  return (
    <>
      {tab === 'posts' ? (
        <GroupFeed group={group} header={header} />
      ) : (
        <MemberList group={group} status={tab} header={header} />
      )}
      <InviteSheet groupId={group.id} visible={isInviting} onClose={() => setIsInviting(false)} />
    </>
  );
}

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactElement {
  const query = useApiQuery(api.getGroup, { params: { id: route.params.groupId } });
  return (
    <Screen
      title="Group"
      actions={query.data?.membership?.status === 'active' && <GroupOptions group={query.data} />}
    >
      <QueryView
        query={query}
        missing={
          <EmptyState
            icon="people-outline"
            title="This group is not available"
            action={{ label: 'Open Groups', onPress: () => replaceScreen('Groups') }}
          />
        }
      >
        {(group) => <GroupPage group={group} />}
      </QueryView>
    </Screen>
  );
}
