import { LIMITS, newPost, type PortfolioPage } from '@creative-network/contract';
import type { Actor } from '../../actor.ts';
import type { Context } from '../../context.ts';
import { createPost } from '../posts/service.ts';
import { editOwnProfile } from './editing.ts';
import { getOwnItem, getPortfolioPage } from './section-views.ts';

/** Posts a project with as many of its first files as a post holds. A second tap finds the first post. */
export async function postProject(ctx: Context, actor: Actor, id: string): Promise<PortfolioPage> {
  await editOwnProfile(ctx, actor, async (tx) => {
    const project = await getOwnItem(tx, actor, 'portfolio', id);
    if (project.postId) return;
    const media = project.media.slice(0, LIMITS.postAttachments);
    const heading = project.year ? `${project.title} (${project.year})` : project.title;
    const draft = newPost.parse({
      text: [heading, project.description].filter(Boolean).join('\n\n'),
      mediaIds: media.map((upload) => upload.id),
      alts: Object.fromEntries(media.map((upload) => [upload.id, upload.alt ?? ''])),
    });
    const post = await createPost(tx, actor, draft);
    await tx.db.updateTable('portfolio_projects').set({ post_id: post.id }).where('id', '=', id).execute();
  });
  return getPortfolioPage(ctx, actor, id);
}
