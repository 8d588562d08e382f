import type { Connection, ConnectionsQuery, Page } from '@creative-network/contract';
import { sql, type Selectable } from 'kysely';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { matchesSearch } from '../../platform/text-search.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import type { ConnectionTables } from './tables.ts';

type Row = Selectable<ConnectionTables['connections']> & { card: CardRow };

const SENT = { mine: 'requester_id', theirs: 'addressee_id' };
const RECEIVED = { mine: 'addressee_id', theirs: 'requester_id' };
const LISTS = {
  accepted: { status: 'accepted', sides: [SENT, RECEIVED] },
  incoming: { status: 'pending', sides: [RECEIVED] },
  outgoing: { status: 'pending', sides: [SENT] },
};

function toConnection(ctx: Context, row: Row): Connection {
  return {
    id: row.id,
    requesterId: row.requester_id,
    addresseeId: row.addressee_id,
    status: row.status,
    createdAt: row.created_at.toISOString(),
    respondedAt: row.responded_at?.toISOString() ?? null,
    profile: toCard(ctx, row.card),
  };
}

export async function getConnection(ctx: Context, actor: Actor, id: string): Promise<Connection> {
  const { rows } = await sql<Row>`
    select link.*, ${cardOf('other.id')} as card from connections link,
      lateral (select case when requester_id = ${actor.profileId} then addressee_id else requester_id end as id) other
    where link.id = ${id} and ${actor.profileId} in (requester_id, addressee_id)
      and ${canSeeProfile(actor, 'other.id')}`.execute(ctx.db);
  return toConnection(ctx, found(rows[0], 'request'));
}

export async function listConnections(
  ctx: Context,
  actor: Actor,
  query: ConnectionsQuery,
): Promise<Page<Connection>> {
  const { status, sides } = LISTS[query.show];
  const keyset = byTime(query, 'link.changed_at', 'link.id');
  const branches = sides.map(({ mine, theirs }) => {
    const other = `link.${theirs}`;
    const matches = query.q
      ? sql`exists (select from profiles where id = ${sql.ref(other)} and ${matchesSearch('search', query.q)})`
      : sql`true`;
    return sql`(select link.*, ${sql.ref(other)} as other_id from connections link
      where ${sql.ref(mine)} = ${actor.profileId} and status = ${sql.lit(status)} and ${keyset.after}
        and ${canSeeProfile(actor, other)} and ${matches}
      order by ${keyset.order} limit ${keyset.limit})`;
  });
  const { rows } = await sql<Row>`
    select link.*, ${cardOf('link.other_id')} as card from (${sql.join(branches, sql` union all `)}) link
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  return toPage(
    rows,
    query.limit,
    (row) => [row.changed_at, row.id],
    (row) => toConnection(ctx, row),
  );
}
