import type {
  GalleryItem,
  PortfolioPage,
  PortfolioProject,
  ProfileSection,
  ProfileSections,
} from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeProfile } from '../../access/profiles.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { attachedMedia, toMedia, type MediaRow } from '../media/view.ts';
import { cardOf, toCard, type CardRow } from './card.ts';
import { SECTION_TABLES } from './tables.ts';

export type PortfolioProjectRow = Omit<PortfolioProject, 'media' | 'mediaIds'> & { media: MediaRow[] };
type GalleryRow = Omit<GalleryItem, 'media' | 'mediaId'> & { media: [MediaRow] };
type Rows = Omit<ProfileSections, 'portfolio' | 'gallery'> & {
  portfolio: PortfolioProjectRow[];
  gallery: GalleryRow[];
};
export type SectionItem<Section extends ProfileSection> = ProfileSections[Section][number];

/** The keys and values that each section adds to its items, given the alias of the item's row. */
const FIELDS: Record<ProfileSection, (alias: string) => RawBuilder<unknown>> = {
  portfolio: (alias) => {
    const item = sql.table(alias);
    return sql`'title', ${item}.title, 'description', ${item}.description, 'year', ${item}.year,
      'createdAt', ${item}.created_at, 'media', ${attachedMedia(`${alias}.id`, 'portfolio.media')},
      'postId', (select shown.id from posts shown where shown.id = ${item}.post_id and shown.deleted_at is null)`;
  },
  gallery: (alias) => sql`'caption', caption, 'media', ${attachedMedia(`${alias}.id`, 'gallery.media')}`,
  experience:
    () => sql`'role', role, 'organization', organization, 'startDate', start_date, 'endDate', end_date,
    'description', description`,
  education: () =>
    sql`'institution', institution, 'field', field, 'startYear', start_year, 'endYear', end_year`,
  skills: () => sql`'name', name`,
};

function itemRow<Section extends ProfileSection>(
  section: Section,
  alias: string,
): RawBuilder<Rows[Section][number]> {
  const item = sql.table(alias);
  return sql`json_build_object('id', ${item}.id, 'profileId', ${item}.profile_id, 'order', ${item}.position,
    ${FIELDS[section](alias)})`;
}

/** Selects the `portfolio_projects` row named `alias` for `toPortfolioProject`. */
export function portfolioProjectRow(alias: string): RawBuilder<PortfolioProjectRow> {
  return itemRow('portfolio', alias);
}

export function toPortfolioProject(ctx: Context, row: PortfolioProjectRow): PortfolioProject {
  const media = row.media.map((upload) => toMedia(ctx, upload));
  return {
    ...row,
    media,
    mediaIds: media.map(({ id }) => id),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

function toGalleryItem(ctx: Context, row: GalleryRow): GalleryItem {
  const media = toMedia(ctx, row.media[0]);
  return { ...row, media, mediaId: media.id };
}

const TO_ITEM: {
  [Section in ProfileSection]: (ctx: Context, row: Rows[Section][number]) => SectionItem<Section>;
} = {
  portfolio: toPortfolioProject,
  gallery: toGalleryItem,
  experience: (_ctx, row) => row,
  education: (_ctx, row) => row,
  skills: (_ctx, row) => row,
};

export async function getSections(ctx: Context, actor: Actor, profileId: string): Promise<ProfileSections> {
  const columns = (Object.keys(SECTION_TABLES) as ProfileSection[]).map(
    (
      section,
    ) => sql`array_to_json(array(select ${itemRow(section, 'item')} from ${sql.table(SECTION_TABLES[section])} item
      where item.profile_id = profiles.id order by item.position)) as ${sql.ref(section)}`,
  );
  const { rows } = await sql<Rows>`
    select ${sql.join(columns)} from profiles where id = ${profileId} and ${canSeeProfile(actor, 'profiles.id')}`.execute(
    ctx.db,
  );
  const sections = found(rows[0], 'profile');
  return {
    ...sections,
    portfolio: sections.portfolio.map((row) => toPortfolioProject(ctx, row)),
    gallery: sections.gallery.map((row) => toGalleryItem(ctx, row)),
  };
}

export async function getOwnItem<Section extends ProfileSection>(
  ctx: Context,
  actor: Actor,
  section: Section,
  id: string,
): Promise<SectionItem<Section>> {
  const { rows } = await sql<{ row: Rows[Section][number] }>`
    select ${itemRow(section, 'item')} as row from ${sql.table(SECTION_TABLES[section])} item
    where id = ${id} and profile_id = ${actor.profileId}`.execute(ctx.db);
  return TO_ITEM[section](ctx, found(rows[0], 'item').row);
}

export async function getPortfolioPage(ctx: Context, actor: Actor, id: string): Promise<PortfolioPage> {
  const { rows } = await sql<{ project: PortfolioProjectRow; card: CardRow }>`
    select ${portfolioProjectRow('item')} as project, ${cardOf('item.profile_id')} as card from portfolio_projects item
    where id = ${id} and ${canSeeProfile(actor, 'item.profile_id')}`.execute(ctx.db);
  const { project, card } = found(rows[0], 'project');
  return { ...toPortfolioProject(ctx, project), profile: toCard(ctx, card) };
}
