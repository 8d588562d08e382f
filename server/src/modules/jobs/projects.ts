import { randomUUID } from 'node:crypto';
import {
  JOB_LIMITS,
  projectInput,
  type Job,
  type JobInput,
  type NewProject,
  type NewRole,
  type Project,
  type ProjectEdit,
  type ProjectInput,
} from '@creative-network/contract';
import type { Selectable } from 'kysely';
import type { Actor } from '../../actor.ts';
import { inTransaction, type Context } from '../../context.ts';
import { createOnce } from '../../create-once.ts';
import { Refusal } from '../../errors.ts';
import { invalidInput } from '../../http/validation.ts';
import { setAttachments } from '../media/attachments.ts';
import { getJob } from './detail.ts';
import { applyEdit } from './editing.ts';
import { lockOwn, posterOf } from './poster.ts';
import { getProject } from './project-views.ts';
import { alertSavedSearches } from './saved-searches.ts';
import { insertJob } from './store.ts';
import type { JobTables } from './tables.ts';

type ProjectRow = Selectable<JobTables['projects']>;
type Place = Pick<ProjectRow, 'location' | 'remote'>;
type Dates = Pick<ProjectRow, 'starts_on' | 'ends_on'>;

function projectColumns(input: ProjectInput): Omit<ProjectRow, 'id' | 'poster_id' | 'created_at'> {
  return {
    title: input.title,
    brief: input.brief,
    location: input.location ?? null,
    remote: input.remote ?? false,
    starts_on: input.startsOn ?? null,
    ends_on: input.endsOn ?? null,
  };
}

const placeOf = ({ location, remote }: Place): Pick<JobInput, 'location' | 'remote'> => ({
  location,
  remote,
});
const datesOf = (row: Dates): Pick<JobInput, 'startsOn' | 'endsOn'> => ({
  startsOn: row.starts_on,
  endsOn: row.ends_on,
});

/** A role takes the project's place unless it names its own, and likewise its dates. */
function inProject(role: JobInput, project: Place & Dates): JobInput {
  const hasPlace = role.location !== undefined || role.remote === true;
  const hasDates = role.startsOn !== undefined || role.endsOn !== undefined;
  return { ...(!hasPlace && placeOf(project)), ...(!hasDates && datesOf(project)), ...role };
}

async function setCover(
  tx: Context,
  actor: Actor,
  projectId: string,
  mediaId: string | null | undefined,
): Promise<void> {
  if (mediaId === undefined) return;
  await setAttachments(tx, actor, {
    subjectId: projectId,
    slot: 'project.cover',
    mediaIds: [mediaId],
    field: 'coverMediaId',
    kinds: ['image'],
  });
}

export async function createProject(ctx: Context, actor: Actor, input: NewProject): Promise<Project> {
  const projectId = await createOnce(ctx, { by: actor, route: 'projects', input }, async (tx, id) => {
    const poster = await posterOf(tx, actor);
    const columns = projectColumns(input);
    await tx.db
      .insertInto('projects')
      .values({ ...columns, id, poster_id: actor.profileId, created_at: tx.clock.now() })
      .execute();
    await setCover(tx, actor, id, input.coverMediaId);

    const roleIds: string[] = [];
    for (const [position, role] of input.roles.entries()) {
      const roleId = randomUUID();
      await insertJob(tx, poster, inProject(role, columns), {
        id: roleId,
        status: input.status,
        project: { id, title: input.title, position },
        fieldPrefix: `roles.${position}.`,
      });
      roleIds.push(roleId);
    }
    await alertSavedSearches(tx, roleIds);
  });
  return getProject(ctx, actor, projectId);
}

export async function addRole(ctx: Context, actor: Actor, projectId: string, input: NewRole): Promise<Job> {
  const route = `projects/${projectId}/roles`;
  const roleId = await createOnce(ctx, { by: actor, route, input }, async (tx, id) => {
    const project = await lockOwn(tx, actor, 'projects', projectId);
    const roles = await tx.db
      .selectFrom('jobs')
      .select(['position', 'status'])
      .where('project_id', '=', projectId)
      .execute();
    if (roles.length >= JOB_LIMITS.roles)
      throw new Refusal('limit_reached', `A project has at most ${JOB_LIMITS.roles} roles`);
    await insertJob(tx, await posterOf(tx, actor), inProject(input, project), {
      id,
      status: roles.every((role) => role.status === 'draft') ? 'draft' : 'open',
      project: { ...project, position: Math.max(-1, ...roles.map((role) => role.position)) + 1 },
    });
    await alertSavedSearches(tx, [id]);
  });
  return getJob(ctx, actor, roleId);
}

export async function editProject(
  ctx: Context,
  actor: Actor,
  id: string,
  edit: ProjectEdit,
): Promise<Project> {
  await inTransaction(ctx, async (tx) => {
    const before = await lockOwn(tx, actor, 'projects', id);
    const merged = projectInput.safeParse({
      title: before.title,
      brief: before.brief,
      ...placeOf(before),
      ...datesOf(before),
      ...edit,
    });
    if (!merged.success) throw invalidInput(merged.error);
    const after = projectColumns(merged.data);
    await tx.db.updateTable('projects').set(after).where('id', '=', id).execute();
    await setCover(tx, actor, id, edit.coverMediaId);

    // Every role is saved again, because it is also found by the project's title.
    const poster = await posterOf(tx, actor);
    const roles = await tx.db
      .selectFrom('jobs')
      .selectAll()
      .where('project_id', '=', id)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    for (const role of roles) {
      const sharesPlace = role.location === before.location && role.remote === before.remote;
      const sharesDates = role.starts_on === before.starts_on && role.ends_on === before.ends_on;
      await applyEdit(tx, poster, role, {
        ...(sharesPlace && placeOf(after)),
        ...(sharesDates && datesOf(after)),
      });
    }
  });
  return getProject(ctx, actor, id);
}

export function deleteDraftProject(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockOwn(tx, actor, 'projects', id);
    // The roles are judged as they are deleted, so one that was published meanwhile undoes it all.
    const roles = await tx.db.deleteFrom('jobs').where('project_id', '=', id).returning('status').execute();
    if (roles.some((role) => role.status !== 'draft'))
      throw new Refusal('conflict', 'A published project cannot be deleted. Close its roles instead');
    await tx.db.deleteFrom('projects').where('id', '=', id).execute();
  });
}
