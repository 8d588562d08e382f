import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { getJob } from './detail.ts';
import { editJob } from './editing.ts';
import { listPostedJobs, listProfileJobs, listSavedJobs } from './lists.ts';
import { getProject, listProfileProjects } from './project-views.ts';
import { addRole, createProject, deleteDraftProject, editProject } from './projects.ts';
import { saveJob, unsaveJob } from './saved-jobs.ts';
import { createSavedSearch, deleteSavedSearch, listSavedSearches } from './saved-searches.ts';
import { countJobs, searchJobs } from './search.ts';
import { closeJob, createJob, deleteDraftJob, publishJob, reopenJob } from './service.ts';

export function jobRoutes(route: Route, ctx: Context): void {
  route(api.listJobs, ({ actor, query }) => searchJobs(ctx, actor, query));
  route(api.countJobs, ({ actor, query }) => countJobs(ctx, actor, query));
  route(api.listPostedJobs, ({ actor, query }) => listPostedJobs(ctx, actor, query));
  route(api.listSavedJobs, ({ actor, query }) => listSavedJobs(ctx, actor, query));
  route(api.listProfileJobs, ({ actor, params, query }) => listProfileJobs(ctx, actor, params.id, query));
  route(api.createJob, ({ actor, body }) => createJob(ctx, actor, body));
  route(api.getJob, ({ actor, params }) => getJob(ctx, actor, params.id));
  route(api.editJob, ({ actor, params, body }) => editJob(ctx, actor, params.id, body));
  route(api.publishJob, ({ actor, params }) => publishJob(ctx, actor, params.id));
  route(api.deleteDraftJob, ({ actor, params }) => deleteDraftJob(ctx, actor, params.id));
  route(api.closeJob, ({ actor, params }) => closeJob(ctx, actor, params.id));
  route(api.reopenJob, ({ actor, params, body }) => reopenJob(ctx, actor, params.id, body));
  route(api.saveJob, ({ actor, params }) => saveJob(ctx, actor, params.id));
  route(api.unsaveJob, ({ actor, params }) => unsaveJob(ctx, actor, params.id));

  route(api.createProject, ({ actor, body }) => createProject(ctx, actor, body));
  route(api.getProject, ({ actor, params }) => getProject(ctx, actor, params.id));
  route(api.editProject, ({ actor, params, body }) => editProject(ctx, actor, params.id, body));
  route(api.deleteDraftProject, ({ actor, params }) => deleteDraftProject(ctx, actor, params.id));
  route(api.addRole, ({ actor, params, body }) => addRole(ctx, actor, params.id, body));
  route(api.listProfileProjects, ({ actor, params, query }) =>
    listProfileProjects(ctx, actor, params.id, query),
  );

  route(api.listSavedSearches, ({ actor, query }) => listSavedSearches(ctx, actor, query));
  route(api.createSavedSearch, ({ actor, body }) => createSavedSearch(ctx, actor, body));
  route(api.deleteSavedSearch, ({ actor, params }) => deleteSavedSearch(ctx, actor, params.id));
}
