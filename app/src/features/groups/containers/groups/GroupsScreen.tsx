import { api, type GroupQuery } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, IconTabs, PagedList, Row, Screen, SearchPill } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { plural, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { GroupRow } from '../../components/GroupRow';

const TABS = [
  { value: 'joined', label: 'Joined', icon: 'md:people' },
  { value: 'all', label: 'Explore', icon: 'md:explore' },
  { value: 'invited', label: 'Invitations', icon: 'md:mail' },
] as const;

const createGroup = (): void => openScreen('CreateGroup');

export function GroupsScreen(): ReactElement {
  const [tab, setTab] = useState<GroupQuery['show']>('joined');
  const [q, setQ] = useState('');
  // A search looks through every group, whichever tab was open.
  const show = q ? 'all' : tab;
  const groups = usePagedQuery(api.listGroups, { query: { show, q } }, { keepPrevious: q !== '' });

  const invitations = usePagedQuery(api.listGroups, { query: { show: 'invited', q: '' } });
  const explore = { label: 'Explore groups', onPress: () => setTab('all') };
  const empty = {
    joined: {
      title: 'You have not joined a group yet',
      message: 'Groups gather people around a discipline or an interest.',
      action: explore,
    },
    invited: { title: 'No invitations', action: explore },
    all: {
      title: q ? 'No group matches' : 'No groups yet',
      action: { label: 'Start a group', onPress: createGroup },
    },
  }[show];

  return (
    <Screen title="Groups" actions={<IconButton icon="md:add" label="Create group" onPress={createGroup} />}>
      <View style={styles.controls}>
        <SearchPill label="Search groups" value={q} onSearch={setQ} />
        <IconTabs
          tabs={TABS}
          value={show}
          onChange={(next) => {
            setQ('');
            setTab(next);
          }}
        />
        {show === 'joined' && invitations.items.length > 0 && (
          <Row
            selected
            chevron
            icon="mail-outline"
            title={invitations.hasMore ? 'Your invitations' : plural(invitations.items.length, 'invitation')}
            onPress={() => setTab('invited')}
          />
        )}
      </View>
      <PagedList
        query={groups}
        search={`${show}/${q}`}
        renderItem={(group) => (
          <GroupRow group={group} onPress={() => openScreen('GroupDetail', { groupId: group.id })} />
        )}
        empty={<EmptyState icon="people-outline" {...empty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.sm },
});
