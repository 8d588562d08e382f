import { api, type Connection } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, PagedList, PersonCard, Section, type ButtonProps } from '@/shared/components';
import { formatAgo, usePagedQuery, type PagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { relationshipOf } from '../../services/connections';
import { ConnectButton, Withdraw } from '../ConnectButton';

function RequestCard({ request }: { request: Connection }): ReactElement {
  const relationship = relationshipOf(request);
  const button = { profile: request.profile, small: true, grow: true };
  return (
    <PersonCard
      profile={request.profile}
      note={formatAgo(request.createdAt)}
      actions={
        relationship.state === 'outgoing' ? (
          <Withdraw {...button} direct id={request.id} />
        ) : (
          <ConnectButton {...button} relationship={relationship} />
        )
      }
    />
  );
}

function titled(title: string, requests: Connection[]): (string | Connection)[] {
  return requests.length > 0 ? [title, ...requests] : [];
}

interface RequestsTabProps {
  incoming: PagedQuery<Connection>;
  discover: ButtonProps;
}

/** One list: every received request, then the sent ones. */
export function RequestsTab({ incoming, discover }: RequestsTabProps): ReactElement {
  const outgoing = usePagedQuery(api.listConnections, { query: { show: 'outgoing' } });
  const isPastIncoming = !incoming.isPending && !incoming.hasMore && !incoming.error;
  const items = [
    ...titled('Received', incoming.items),
    ...titled('Sent', isPastIncoming ? outgoing.items : []),
  ];

  return (
    <PagedList
      query={{ ...(isPastIncoming ? outgoing : incoming), items }}
      onRefresh={isPastIncoming ? incoming.refresh : outgoing.refresh}
      keyOf={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Section title={item} style={styles.title} />
        ) : (
          <RequestCard request={item} />
        )
      }
      empty={
        <EmptyState
          icon="mail-open-outline"
          title="No requests"
          message="Requests that you send or receive wait here."
          action={discover}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.md, paddingHorizontal: space.xs } });
