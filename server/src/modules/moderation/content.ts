import { sql } from 'kysely';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { Refusal } from '../../errors.ts';
import { deleteComment } from '../posts/comments.ts';
import { takeDownPost } from '../posts/service.ts';
import { deleteItem } from '../profiles/sections.ts';
import { saveProfileChanges } from '../profiles/service.ts';
import { closeReports, parseId } from './reports.ts';

interface Removable {
  noun: string;
  table: string;
  /** With an owner, it is removed as if by them. Without one, its row goes, and the database removes the rest. */
  asOwner?: { column: string; remove(tx: Context, owner: Actor, id: string): Promise<unknown> };
}

const BLANK_PROFILE = { headline: null, bio: null, links: [], avatarMediaId: null, coverMediaId: null };

const REMOVABLE: Removable[] = [
  {
    noun: 'post',
    table: 'posts',
    asOwner: { column: 'author_id', remove: (tx, owner, id) => takeDownPost(tx, id, owner.profileId) },
  },
  { noun: 'comment', table: 'comments', asOwner: { column: 'author_id', remove: deleteComment } },
  {
    noun: 'portfolio project',
    table: 'portfolio_projects',
    asOwner: { column: 'profile_id', remove: (tx, owner, id) => deleteItem(tx, owner, 'portfolio', id) },
  },
  {
    noun: 'gallery item',
    table: 'gallery_items',
    asOwner: { column: 'profile_id', remove: (tx, owner, id) => deleteItem(tx, owner, 'gallery', id) },
  },
  {
    noun: "profile's headline, bio, links and pictures",
    table: 'profiles',
    asOwner: { column: 'id', remove: (tx, owner) => saveProfileChanges(tx, owner, BLANK_PROFILE) },
  },
  { noun: 'job', table: 'jobs' },
  { noun: 'project and its roles', table: 'projects' },
  { noun: 'group, with its posts and chat', table: 'groups' },
];

async function removeIfThere(tx: Context, { table, asOwner }: Removable, id: string): Promise<boolean> {
  if (!asOwner) {
    const { numAffectedRows } = await sql`delete from ${sql.id(table)} where id = ${id}`.execute(tx.db);
    return numAffectedRows === 1n;
  }
  const { rows } = await sql<Actor>`select id as "profileId", account_id as "accountId" from profiles
    where id = (select ${sql.id(asOwner.column)} from ${sql.id(table)} where id = ${id})`.execute(tx.db);
  if (rows[0]) await asOwner.remove(tx, rows[0], id);
  return rows.length > 0;
}

export function removeContent(ctx: Context, typedId: string): Promise<string> {
  const id = parseId(typedId);
  return inTransaction(ctx, async (tx) => {
    const reportsClosed = await closeReports(tx, id);
    for (const kind of REMOVABLE) {
      if (await removeIfThere(tx, kind, id)) return `Removed the ${kind.noun}`;
    }
    if (reportsClosed > 0) return 'It was already gone. Its reports are now closed.';
    throw new Refusal('not_found', `Nothing that can be removed has the id ${id}`);
  });
}
