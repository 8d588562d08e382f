import { api, type Connection } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  PagedList,
  PersonRow,
  SearchPill,
  showMenu,
  type ButtonProps,
} from '@/shared/components';
import { usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { useOpenChat, useRemoveConnection } from '../../services/connections';

export function ConnectionsTab({ discover }: { discover: ButtonProps }): ReactElement {
  const [q, setQ] = useState('');
  const connections = usePagedQuery(api.listConnections, { query: { q } }, { keepPrevious: true });
  const chat = useOpenChat();
  const remove = useRemoveConnection();

  function openMenu({ id, profile }: Connection): void {
    showMenu(profile.displayName, [
      {
        label: 'Remove connection',
        icon: 'person-remove-outline',
        destructive: true,
        onPress: () => remove(id, profile),
      },
    ]);
  }

  return (
    <>
      <SearchPill label="Search connections" value={q} onSearch={setQ} style={styles.search} />
      <PagedList
        query={connections}
        search={q}
        renderItem={(connection) => (
          <PersonRow
            profile={connection.profile}
            subtitle={connection.profile.headline}
            trailing={
              <>
                <IconButton
                  icon="chatbubble-outline"
                  size={20}
                  background="page"
                  label={`Message ${connection.profile.displayName}`}
                  disabled={chat.pendingArgs?.body.profileId === connection.profile.id}
                  onPress={() => chat.mutate({ body: { profileId: connection.profile.id } })}
                />
                <IconButton
                  icon="ellipsis-horizontal"
                  color="secondary"
                  size={20}
                  label={`More for ${connection.profile.displayName}`}
                  onPress={() => openMenu(connection)}
                />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon={q ? 'search-outline' : 'people-outline'}
            title={q ? 'No connection matches' : 'No connections yet'}
            message={
              q
                ? 'Try a name, a handle or a skill.'
                : "Connections see each other's posts and can message each other."
            }
            action={discover}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { margin: space.sm } });
