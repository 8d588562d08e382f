import type { Page, PageQuery, Project, ProjectCard } from '@creative-network/contract';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { canSeeJob, canSeeProject, jobIsOpen } from '../../access/jobs.ts';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { found } from '../../errors.ts';
import { byTime, toPage } from '../../paging.ts';
import { attachedMedia, toMedia, type MediaRow } from '../media/view.ts';
import { cardOf, toCard, type CardRow } from '../profiles/card.ts';
import { visibleProfile } from '../profiles/lookup.ts';
import { getRoles } from './detail.ts';
import type { JobTables } from './tables.ts';

type Row = Omit<Selectable<JobTables['projects']>, 'brief'> & {
  cover: MediaRow[];
  open_roles: number;
  published: boolean;
};

const IS_PUBLISHED = sql`exists (select from jobs role where role.project_id = project.id and role.status <> 'draft')`;

function cardColumns(ctx: Context, actor: Actor): RawBuilder<unknown> {
  return sql`project.id, project.poster_id, project.title, project.location, project.remote, project.starts_on, project.ends_on,
    project.created_at, ${attachedMedia('project.id', 'project.cover')} as cover, ${IS_PUBLISHED} as published,
    (select count(*) from jobs role where role.project_id = project.id
      and ${jobIsOpen('role', ctx.clock.now())} and ${canSeeJob(actor, 'role')}) as open_roles`;
}

function toProjectCard(ctx: Context, actor: Actor, row: Row): ProjectCard {
  const [cover] = row.cover;
  return {
    id: row.id,
    posterId: row.poster_id,
    title: row.title,
    cover: cover ? toMedia(ctx, cover, row.published ? undefined : actor) : null,
    location: row.location,
    remote: row.remote,
    startsOn: row.starts_on,
    endsOn: row.ends_on,
    openRoles: row.open_roles,
    createdAt: row.created_at.toISOString(),
  };
}

export async function getProject(ctx: Context, actor: Actor, id: string): Promise<Project> {
  const { rows } = await sql<Row & { brief: string; poster: CardRow }>`
    select ${cardColumns(ctx, actor)}, project.brief, ${cardOf('project.poster_id')} as poster
    from projects project where project.id = ${id} and ${canSeeProject(actor, 'project')}`.execute(ctx.db);
  const row = found(rows[0], 'project');
  return {
    ...toProjectCard(ctx, actor, row),
    poster: toCard(ctx, row.poster),
    brief: row.brief,
    roles: await getRoles(ctx, actor, id),
  };
}

export async function listProfileProjects(
  ctx: Context,
  actor: Actor,
  profileId: string,
  query: PageQuery,
): Promise<Page<ProjectCard>> {
  const keyset = byTime(query, 'project.created_at', 'project.id');
  const { rows } = await sql<Row>`
    select ${cardColumns(ctx, actor)} from projects project
    where project.poster_id = ${profileId} and ${IS_PUBLISHED} and ${canSeeProject(actor, 'project')} and ${keyset.after}
    order by ${keyset.order} limit ${keyset.limit}`.execute(ctx.db);
  if (rows.length === 0) await visibleProfile(ctx, actor, profileId);
  return toPage(
    rows,
    query.limit,
    (row) => [row.created_at, row.id],
    (row) => toProjectCard(ctx, actor, row),
  );
}
