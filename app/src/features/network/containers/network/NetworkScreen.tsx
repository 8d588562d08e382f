import { api } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { IconButton, Screen, Tabs } from '@/shared/components';
import { openScreen, type ScreenProps } from '@/shared/routes';
import { usePagedQuery } from '@/shared/services';
import { ConnectionsTab } from './ConnectionsTab';
import { RequestsTab } from './RequestsTab';
import { SuggestionsTab } from './SuggestionsTab';

export function NetworkScreen({ route, navigation }: ScreenProps<'Network'>): ReactElement {
  const incoming = usePagedQuery(api.listConnections, { query: { show: 'incoming' } });
  const tabs = [
    { value: 'connections', label: 'Connections' },
    { value: 'requests', label: 'Requests', badge: incoming.items.length },
    { value: 'suggestions', label: 'Suggestions' },
  ] as const;
  const tab = tabs.find(({ value }) => value === route.params?.tab)?.value ?? 'connections';
  const discover = { label: 'Discover People', onPress: () => navigation.setParams({ tab: 'suggestions' }) };

  return (
    <Screen
      title="Network"
      actions={
        <IconButton
          icon="md:search"
          label="Find people"
          onPress={() => openScreen('Search', { tab: 'people' })}
        />
      }
    >
      <Tabs tabs={tabs} value={tab} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      {tab === 'connections' && <ConnectionsTab discover={discover} />}
      {tab === 'requests' && <RequestsTab incoming={incoming} discover={discover} />}
      {tab === 'suggestions' && <SuggestionsTab />}
    </Screen>
  );
}
