import { api } from '@creative-network/contract';
import type { Client } from './client.ts';

/** A group run by `admin`, which `members` have joined. */
export async function makeGroup(admin: Client, fields = {}, members: Client[] = []) {
  const group = await admin.call(api.createGroup, { body: { name: 'Analog Photography', ...fields } });
  const params = { id: group.id };
  for (const member of members) {
    await admin.call(api.inviteToGroup, { params, body: { profileId: member.id } });
    await member.call(api.joinGroup, { params });
  }
  return group;
}
