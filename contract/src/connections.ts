import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, searchQuery, timestamp } from './fields.ts';
import { profileCard } from './profile-card.ts';

/** How long someone whose request was declined waits before asking again. */
export const DECLINE_WAIT_DAYS = 30;

export const CONNECTION_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

export const connection = z.object({
  id,
  requesterId: id,
  addresseeId: id,
  status: z.enum(CONNECTION_STATUSES),
  createdAt: timestamp,
  respondedAt: timestamp.nullable(),
  /** The other side. */
  profile: profileCard,
});
export type Connection = z.infer<typeof connection>;

/** How the acting profile stands with another. `sibling` is another profile of the reader's own account. */
export const relationship = z.object({
  state: z.enum(['self', 'sibling', 'none', 'outgoing', 'incoming', 'connected']),
  connectionId: id.nullable(),
});
export type Relationship = z.infer<typeof relationship>;

export const suggestion = z.object({
  profile: profileCard,
  mutualCount: z.int(),
  sharedDisciplines: z.array(z.string()),
});
export type Suggestion = z.infer<typeof suggestion>;

export const connectionsQuery = pageQuery.extend({
  show: z.enum(['accepted', 'incoming', 'outgoing']).default('accepted'),
  q: searchQuery.optional(),
});
export type ConnectionsQuery = z.infer<typeof connectionsQuery>;

export const newConnection = z.object({ clientId, addresseeId: id });
export type NewConnection = z.infer<typeof newConnection>;

export const connectionEndpoints = endpoints('connections', {
  requestConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Ask to connect. If they have already asked you, this connects you',
    creates: true,
    body: newConnection,
    reply: connection,
  },
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'Your connections, or your incoming or outgoing requests, newest first',
    query: connectionsQuery,
    reply: page(connection),
  },
  acceptConnection: {
    method: 'POST',
    path: '/connections/:id/accept',
    summary: 'Accept a request',
    reply: connection,
  },
  declineConnection: {
    method: 'POST',
    path: '/connections/:id/decline',
    summary: 'Decline a request. They can ask again after 30 days',
    reply: connection,
  },
  withdrawConnection: {
    method: 'POST',
    path: '/connections/:id/withdraw',
    summary: 'Withdraw your request',
    reply: connection,
  },
  removeConnection: { method: 'DELETE', path: '/connections/:id', summary: 'Remove a connection' },
  listSuggestions: {
    method: 'GET',
    path: '/suggestions',
    summary: 'People to connect with: by mutual connections, then shared disciplines, then newest',
    query: pageQuery,
    reply: page(suggestion),
  },
});
