import { api, type ProfileCard } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, PagedList, SearchPill, Sheet } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { usePagedQuery } from '@/shared/services';
import { space } from '@/styles';

interface ConnectionPickerProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  renderPerson: (profile: ProfileCard) => ReactElement;
}

/** A sheet that searches the active profile's connections. */
export function ConnectionPicker({
  title,
  visible,
  onClose,
  renderPerson,
}: ConnectionPickerProps): ReactElement {
  const [q, setQ] = useState('');
  const connections = usePagedQuery(api.listConnections, visible ? { query: { q } } : null, {
    keepPrevious: true,
  });

  function discoverPeople(): void {
    onClose();
    openScreen('Network', { tab: 'suggestions' });
  }

  return (
    <Sheet fill title={title} visible={visible} onClose={onClose} onClosed={() => setQ('')}>
      <SearchPill label="Search connections" value={q} onSearch={setQ} style={styles.search} />
      <PagedList
        query={connections}
        search={q}
        renderItem={({ profile }) => renderPerson(profile)}
        empty={
          <EmptyState
            icon="people-outline"
            title={q ? 'No connection matches' : 'No connections yet'}
            action={{ label: 'Discover People', onPress: discoverPeople }}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.sm, marginBottom: space.sm } });
