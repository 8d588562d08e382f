import type { GroupMember, GroupPrivacy, MemberQuery, Membership, Page } from '@creative-network/contract';
import { sql } from 'kysely';
import { canSeeInsideGroup } from '../../access/groups.ts';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { found, notFound, Refusal } from '../../errors.ts';
import { notify, retract } from '../notifications/notify.ts';
import { pageOfCards } from '../profiles/card-page.ts';
import { visibleProfile } from '../profiles/lookup.ts';

function membershipOf(ctx: Context, groupId: string, profileId: string): Promise<Membership | undefined> {
  return ctx.db
    .selectFrom('group_members')
    .select(['role', 'status'])
    .where((eb) => eb.and({ group_id: groupId, profile_id: profileId }))
    .executeTakeFirst();
}

function isAdmin(membership: Membership | undefined): boolean {
  return membership?.status === 'active' && membership.role === 'admin';
}

/** Changes to one group's members take turns, so that it always ends up with an admin. */
function changeMembers(
  ctx: Context,
  actor: Actor,
  groupId: string,
  change: (tx: Context, mine: Membership | undefined, privacy: GroupPrivacy) => Promise<void>,
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const group = await tx.db
      .selectFrom('groups')
      .select('privacy')
      .where('id', '=', groupId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    await change(tx, await membershipOf(tx, groupId, actor.profileId), found(group, 'group').privacy);
  });
}

/** Sets a profile's standing, null for none, and keeps the group's chat and its admin in step. */
async function setStatus(
  tx: Context,
  groupId: string,
  profileId: string,
  status: Membership['status'] | null,
): Promise<void> {
  const key = { group_id: groupId, profile_id: profileId };
  const now = tx.clock.now();
  await tx.db
    .deleteFrom('group_members')
    .where((eb) => eb.and(key))
    .execute();
  if (status) {
    await tx.db
      .insertInto('group_members')
      .values({ ...key, role: 'member', status, since: now, joined_at: status === 'active' ? now : null })
      .execute();
  }
  await sql`select keep_an_admin(${groupId})`.execute(tx.db);

  // What was said before someone joined is there to read, but is not unread.
  const chatChange =
    status === 'active'
      ? sql`insert into conversation_members (conversation_id, profile_id, last_read_sequence)
          select id, ${profileId}, last_sequence from conversations where group_id = ${groupId}`
      : sql`delete from conversation_members
          where profile_id = ${profileId} and conversation_id = (select id from conversations where group_id = ${groupId})`;
  await chatChange.execute(tx.db);

  await retract(tx, 'group_invite', { recipientId: profileId, targetId: groupId });
  tx.emit({ type: 'changed', profileId, topics: ['groups', 'chat', 'posts'] });
}

export function admit(tx: Context, groupId: string, profileId: string): Promise<void> {
  return setStatus(tx, groupId, profileId, 'active');
}

export function joinGroup(ctx: Context, actor: Actor, groupId: string): Promise<void> {
  return changeMembers(ctx, actor, groupId, async (tx, mine, privacy) => {
    if (mine?.status === 'active') return;
    if (mine?.status === 'removed')
      throw new Refusal('forbidden', 'You were removed from this group. Only an admin can invite you back.');
    if (!mine && privacy === 'private')
      throw new Refusal('forbidden', 'This group is private. You need an invitation.');
    await admit(tx, groupId, actor.profileId);
  });
}

export function leaveGroup(ctx: Context, actor: Actor, groupId: string): Promise<void> {
  return changeMembers(ctx, actor, groupId, async (tx, mine) => {
    if (mine && mine.status !== 'removed') await setStatus(tx, groupId, actor.profileId, null);
  });
}

export function inviteToGroup(ctx: Context, actor: Actor, groupId: string, profileId: string): Promise<void> {
  return changeMembers(ctx, actor, groupId, async (tx, mine) => {
    if (mine?.status !== 'active') throw new Refusal('forbidden', 'Only members can invite to this group');
    await visibleProfile(tx, actor, profileId);
    const theirs = await membershipOf(tx, groupId, profileId);
    if (theirs && theirs.status !== 'removed') return;
    if (theirs && !isAdmin(mine))
      throw new Refusal('forbidden', 'Only an admin can invite someone who was removed');
    await setStatus(tx, groupId, profileId, 'invited');
    await notify(tx, 'group_invite', [
      { recipientId: profileId, targetId: groupId, actorId: actor.profileId },
    ]);
  });
}

export function removeMember(ctx: Context, actor: Actor, groupId: string, profileId: string): Promise<void> {
  return changeMembers(ctx, actor, groupId, async (tx, mine) => {
    if (!isAdmin(mine)) throw new Refusal('forbidden', 'Only an admin can remove members');
    const theirs = found(await membershipOf(tx, groupId, profileId), 'member');
    if (isAdmin(theirs)) throw new Refusal('forbidden', 'An admin cannot be removed');
    await setStatus(tx, groupId, profileId, theirs.status === 'invited' ? null : 'removed');
  });
}

export async function listMembers(
  ctx: Context,
  actor: Actor,
  groupId: string,
  query: MemberQuery,
): Promise<Page<GroupMember>> {
  const group = await ctx.db
    .selectFrom('groups')
    .select('id')
    .where('id', '=', groupId)
    .where(canSeeInsideGroup(actor, 'groups'))
    .executeTakeFirst();
  const mine = await membershipOf(ctx, groupId, actor.profileId);
  const maySee = { active: true, invited: mine?.status === 'active', removed: isAdmin(mine) };
  if (!group || !maySee[query.status]) throw notFound('list of members');

  const members = ctx.db
    .selectFrom('group_members as member')
    .select(['profile_id', 'since as time', 'profile_id as key', 'role', 'status', 'joined_at'])
    .where((eb) => eb.and({ group_id: groupId, status: query.status }))
    .where(canSeeProfile(actor, 'member.profile_id'));
  return pageOfCards(
    ctx,
    query,
    members,
    (profile, { role, status, joined_at: joinedAt }) => ({
      groupId,
      profileId: profile.id,
      profile,
      role,
      status,
      joinedAt: joinedAt?.toISOString() ?? null,
    }),
    'asc',
  );
}
