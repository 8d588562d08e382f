import { api, type ReportTarget } from '@creative-network/contract';
import type { Client } from './client.ts';

export function request(from: Client, to: Client) {
  return from.call(api.requestConnection, { body: { addresseeId: to.id } });
}

export async function connect(from: Client, to: Client) {
  const { id } = await request(from, to);
  return to.call(api.acceptConnection, { params: { id } });
}

export function block(blocker: Client, blocked: Client) {
  return blocker.call(api.blockProfile, { params: { profileId: blocked.id } });
}

export function unblock(blocker: Client, blocked: Client) {
  return blocker.call(api.unblockProfile, { params: { profileId: blocked.id } });
}

export function report(reporter: Client, targetKind: ReportTarget, targetId: string) {
  return reporter.call(api.createReport, { body: { targetKind, targetId, reason: 'spam' } });
}

export async function connectionIdsOf(
  client: Client,
  show: 'accepted' | 'incoming' | 'outgoing' = 'accepted',
) {
  const items = await client.all(api.listConnections, { query: { show, limit: 2 } });
  return items.map(({ profile }) => profile.id);
}
