import { randomUUID } from 'node:crypto';
import {
  disciplineLabel,
  type Group,
  type GroupQuery,
  type Membership,
  type NewGroup,
  type Page,
} from '@creative-network/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { canSeeInsideGroup } from '../../access/groups.ts';
import { canSeeProfile, profileIsLive } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { matchesSearch, searchVector } from '../../platform/text-search.ts';
import { setAttachments } from '../media/attachments.ts';
import { lastingUrl } from '../media/view.ts';
import { admit } from './members.ts';
import type { GroupTables } from './tables.ts';

type Row = Omit<Selectable<GroupTables['groups']>, 'search'> & {
  member_count: number;
  role: Membership['role'] | null;
  status: Membership['status'] | null;
  conversation_id: string | null;
};

async function selectGroups(ctx: Context, actor: Actor, rest: RawBuilder<unknown>): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select groups.id, name, description, tags, privacy, cover_media_id, created_at, mine.role, mine.status,
      case when ${canSeeInsideGroup(actor, 'groups')} and ${canSeeProfile(actor, 'groups.created_by_id')} then created_by_id end as created_by_id,
      (select count(*) from group_members member
        where member.group_id = groups.id and member.status = 'active' and ${profileIsLive('member.profile_id')}) as member_count,
      (select id from conversations where group_id = groups.id and mine.status = 'active') as conversation_id
    from groups left join group_members mine on mine.group_id = groups.id and mine.profile_id = ${actor.profileId}
    ${rest}`.execute(ctx.db);
  return rows;
}

function toGroup(ctx: Context, row: Row): Group {
  const { id, name, description, tags, privacy, role, status } = row;
  return {
    id,
    name,
    description,
    tags,
    privacy,
    coverUrl: lastingUrl(ctx, row.cover_media_id),
    createdById: row.created_by_id,
    memberCount: row.member_count,
    membership: role && status && { role, status },
    conversationId: row.conversation_id,
  };
}

export async function getGroup(ctx: Context, actor: Actor, id: string): Promise<Group> {
  const [row] = await selectGroups(ctx, actor, sql`where groups.id = ${id}`);
  return toGroup(ctx, found(row, 'group'));
}

const SHOWN = { all: sql`true`, joined: sql`mine.status = 'active'`, invited: sql`mine.status = 'invited'` };

export async function listGroups(ctx: Context, actor: Actor, query: GroupQuery): Promise<Page<Group>> {
  const keyset = byTime(query, 'groups.created_at', 'groups.id');
  const rows = await selectGroups(
    ctx,
    actor,
    sql`where ${SHOWN[query.show]} and ${matchesSearch('groups.search', query.q)} and ${keyset.after}
      order by ${keyset.order} limit ${keyset.limit}`,
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => toGroup(ctx, row),
  );
}

export async function createGroup(ctx: Context, actor: Actor, input: NewGroup): Promise<Group> {
  const groupId = await createOnce(ctx, { by: actor, route: 'groups', input }, async (tx, id) => {
    const { name, description, tags, privacy, coverMediaId } = input;
    await setAttachments(tx, actor, {
      subjectId: id,
      slot: 'group.cover',
      mediaIds: [coverMediaId],
      field: 'coverMediaId',
      kinds: ['image'],
    });
    await tx.db
      .insertInto('groups')
      .values({
        id,
        name,
        description,
        tags,
        privacy,
        cover_media_id: coverMediaId,
        created_by_id: actor.profileId,
        search: searchVector(name, description, ...tags.map(disciplineLabel)),
        created_at: tx.clock.now(),
      })
      .execute();
    await tx.db
      .insertInto('conversations')
      .values({ id: randomUUID(), kind: 'group', group_id: id })
      .execute();
    await admit(tx, id, actor.profileId);
  });
  return getGroup(ctx, actor, groupId);
}
