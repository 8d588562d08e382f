import {
  SECTION_LIMITS,
  type EducationInput,
  type ExperienceInput,
  type GalleryInput,
  type PortfolioInput,
  type ProfileSection,
  type SectionOrder,
  type SkillInput,
} from '@creative-network/contract';
import { sql } from 'kysely';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { fieldRefusal, notFound, Refusal } from '../../errors.ts';
import { fold } from '../../platform/text-search.ts';
import { setAttachments } from '../media/attachments.ts';
import { postSearchVector } from '../posts/search-terms.ts';
import { editOwnProfile, reindexProfile } from './editing.ts';
import { getOwnItem, type SectionItem } from './section-views.ts';
import { SECTION_TABLES } from './tables.ts';

interface Inputs {
  portfolio: PortfolioInput;
  gallery: GalleryInput;
  experience: ExperienceInput;
  education: EducationInput;
  skills: SkillInput;
}

type Columns = Record<string, string | number | null | undefined>;
/** Checks an item and attaches its files, then returns the columns of its row. */
type Prepare<Input> = (tx: Context, actor: Actor, id: string, input: Input) => Promise<Columns> | Columns;

const PREPARE: { [Section in ProfileSection]: Prepare<Inputs[Section]> } = {
  async portfolio(tx, actor, id, { title, description, year, mediaIds, alts }) {
    await setAttachments(tx, actor, {
      subjectId: id,
      slot: 'portfolio.media',
      mediaIds,
      alts,
      field: 'mediaIds',
    });
    const search = postSearchVector(
      `${title} ${description ?? ''}`,
      mediaIds.map((mediaId) => alts?.[mediaId]),
    );
    return { title, description, year, search };
  },
  async gallery(tx, actor, id, { mediaId, caption }) {
    await setAttachments(tx, actor, {
      subjectId: id,
      slot: 'gallery.media',
      mediaIds: [mediaId],
      alts: { [mediaId]: caption },
      field: 'mediaId',
      kinds: ['image', 'video'],
    });
    return { caption };
  },
  experience: (_tx, _actor, _id, { role, organization, startDate, endDate, description }) => ({
    role,
    organization,
    start_date: startDate,
    end_date: endDate,
    description,
  }),
  education: (_tx, _actor, _id, { institution, field, startYear, endYear }) => ({
    institution,
    field,
    start_year: startYear,
    end_year: endYear,
  }),
  async skills(tx, actor, id, { name }) {
    const others = await tx.db
      .selectFrom('skills')
      .select('name')
      .where('profile_id', '=', actor.profileId)
      .where('id', '<>', id)
      .execute();
    if (others.some((other) => fold(other.name) === fold(name)))
      throw fieldRefusal('name', 'You already list this skill', 'conflict');
    return { name };
  },
};

function editSection(
  ctx: Context,
  actor: Actor,
  section: ProfileSection,
  edit: (tx: Context) => Promise<void>,
): Promise<void> {
  return editOwnProfile(ctx, actor, async (tx) => {
    await edit(tx);
    if (section === 'skills') await reindexProfile(tx, actor.profileId);
  });
}

/** Adds an item at the end of a section of the acting profile. */
export async function addItem<Section extends ProfileSection>(
  ctx: Context,
  actor: Actor,
  section: Section,
  input: Inputs[Section],
): Promise<SectionItem<Section>> {
  const table = sql.table(SECTION_TABLES[section]);
  const itemId = await createOnce(ctx, { by: actor, route: section, input }, (creating, id) =>
    editSection(creating, actor, section, async (tx) => {
      const { rows } = await sql<{ position: number }>`
        select coalesce(max(position) + 1, 0) as position from ${table} where profile_id = ${actor.profileId}
        having count(*) < ${SECTION_LIMITS[section]}`.execute(tx.db);
      if (!rows[0]) {
        throw new Refusal(
          'limit_reached',
          `This section holds at most ${SECTION_LIMITS[section]} items. Delete one first.`,
        );
      }
      const columns = {
        ...(await PREPARE[section](tx, actor, id, input)),
        ...(section === 'portfolio' && { created_at: tx.clock.now() }),
        id,
        profile_id: actor.profileId,
        position: rows[0].position,
      };
      await sql`insert into ${table} (${sql.join(Object.keys(columns).map(sql.ref))})
        values (${sql.join(Object.values(columns))})`.execute(tx.db);
    }),
  );
  return getOwnItem(ctx, actor, section, itemId);
}

export async function replaceItem<Section extends ProfileSection>(
  ctx: Context,
  actor: Actor,
  section: Section,
  id: string,
  input: Inputs[Section],
): Promise<SectionItem<Section>> {
  await editSection(ctx, actor, section, async (tx) => {
    // Files are attached by the item's id alone, so its owner is checked first.
    await getOwnItem(tx, actor, section, id);
    const columns = Object.entries(await PREPARE[section](tx, actor, id, input));
    await sql`update ${sql.table(SECTION_TABLES[section])}
      set ${sql.join(columns.map(([name, value]) => sql`${sql.ref(name)} = ${value}`))} where id = ${id}`.execute(
      tx.db,
    );
  });
  return getOwnItem(ctx, actor, section, id);
}

export function deleteItem(ctx: Context, actor: Actor, section: ProfileSection, id: string): Promise<void> {
  return editSection(ctx, actor, section, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom(SECTION_TABLES[section])
      .where('id', '=', id)
      .where('profile_id', '=', actor.profileId)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw notFound('item');
  });
}

export function reorderSection(ctx: Context, actor: Actor, { section, ids }: SectionOrder): Promise<void> {
  const table = sql.table(SECTION_TABLES[section]);
  return editOwnProfile(ctx, actor, async (tx) => {
    await sql`update ${table} item set position = ranked.position from (
        select id, row_number() over (order by array_position(${ids}::uuid[], id), position) - 1 as position
        from ${table} where profile_id = ${actor.profileId}
      ) ranked where item.id = ranked.id and item.position <> ranked.position`.execute(tx.db);
  });
}
