import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { postProject } from './post-project.ts';
import { getPortfolioPage, getSections } from './section-views.ts';
import { addItem, deleteItem, reorderSection, replaceItem } from './sections.ts';
import { createProfile, updateProfile } from './service.ts';
import { getProfile } from './view.ts';
import { listViews, recordView } from './viewers.ts';

export function profileRoutes(route: Route, ctx: Context): void {
  route(api.createProfile, ({ actor, body }) => createProfile(ctx, actor, body));
  route(api.getProfile, ({ actor, params }) => getProfile(ctx, actor, params.id));
  route(api.updateProfile, ({ actor, params, body }) => updateProfile(ctx, actor, params.id, body));
  route(api.recordProfileView, ({ actor, params }) => recordView(ctx, actor, params.id));
  route(api.listProfileViews, ({ actor, query }) => listViews(ctx, actor, query));

  route(api.getProfileSections, ({ actor, params }) => getSections(ctx, actor, params.id));
  route(api.reorderSection, ({ actor, body }) => reorderSection(ctx, actor, body));
  route(api.getPortfolioProject, ({ actor, params }) => getPortfolioPage(ctx, actor, params.id));
  route(api.postPortfolioProject, ({ actor, params }) => postProject(ctx, actor, params.id));

  const sections = [
    ['portfolio', api.addPortfolioProject, api.editPortfolioProject, api.deletePortfolioProject],
    ['gallery', api.addGalleryItem, api.editGalleryItem, api.deleteGalleryItem],
    ['experience', api.addExperience, api.editExperience, api.deleteExperience],
    ['education', api.addEducation, api.editEducation, api.deleteEducation],
    ['skills', api.addSkill, api.editSkill, api.deleteSkill],
  ] as const;
  for (const [section, add, edit, remove] of sections) {
    route(add, ({ actor, body }) => addItem(ctx, actor, section, body));
    route(edit, ({ actor, params, body }) => replaceItem(ctx, actor, section, params.id, body));
    route(remove, ({ actor, params }) => deleteItem(ctx, actor, section, params.id));
  }
}
