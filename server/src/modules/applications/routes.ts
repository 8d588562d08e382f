import { api } from '@creative-network/contract';
import type { Context } from '../../context.ts';
import type { Route } from '../../http/router.ts';
import { applyToJob } from './apply.ts';
import { decide, finishHiring, undoDecision } from './decisions.ts';
import { dismissJobInvitation, inviteToApply, listInvitableJobs, listJobInvitations } from './invitations.ts';
import { getHiringOverview, listApplicantIds, listApplicants, setPrivateNote } from './review.ts';
import { listSampleChoices } from './samples.ts';
import { exportApplicants } from './spreadsheet.ts';
import { setApplicationStatus } from './status.ts';
import { listTimeline, viewApplication, writeOnTimeline } from './timeline.ts';
import { getApplication, listMyApplications } from './view.ts';

export function applicationRoutes(route: Route, ctx: Context): void {
  route(api.applyToJob, ({ actor, params, body }) => applyToJob(ctx, actor, params.id, body));
  route(api.listSampleChoices, ({ actor, query }) => listSampleChoices(ctx, actor, query));
  route(api.listMyApplications, ({ actor, query }) => listMyApplications(ctx, actor, query));
  route(api.getApplication, ({ actor, params }) => getApplication(ctx, actor, params.id));
  route(api.setApplicationStatus, ({ actor, params, body }) =>
    setApplicationStatus(ctx, actor, params.id, body),
  );
  route(api.viewApplication, ({ actor, params }) => viewApplication(ctx, actor, params.id));
  route(api.listTimeline, ({ actor, params, query }) => listTimeline(ctx, actor, params.id, query));
  route(api.writeOnTimeline, ({ actor, params, body }) => writeOnTimeline(ctx, actor, params.id, body));

  route(api.getHiringOverview, ({ actor, params }) => getHiringOverview(ctx, actor, params.id));
  route(api.listApplicants, ({ actor, params, query }) => listApplicants(ctx, actor, params.id, query));
  route(api.listApplicantIds, ({ actor, params, query }) => listApplicantIds(ctx, actor, params.id, query));
  route(api.exportApplicants, async ({ actor, params, query, reply }) => {
    const csv = await exportApplicants(ctx, actor, params.id, query);
    reply.header('content-disposition', 'attachment; filename="applicants.csv"');
    return csv;
  });
  route(api.setPrivateNote, ({ actor, params, body }) => setPrivateNote(ctx, actor, params.id, body.text));
  route(api.decide, ({ actor, params, body }) => decide(ctx, actor, params.id, body));
  route(api.undoDecision, ({ actor, params }) => undoDecision(ctx, actor, params.id));
  route(api.finishHiring, ({ actor, params, body }) => finishHiring(ctx, actor, params.id, body.message));

  route(api.inviteToApply, ({ actor, params, body }) => inviteToApply(ctx, actor, params.id, body));
  route(api.listInvitableJobs, ({ actor, params, query }) => listInvitableJobs(ctx, actor, params.id, query));
  route(api.listJobInvitations, ({ actor, query }) => listJobInvitations(ctx, actor, query));
  route(api.dismissJobInvitation, ({ actor, params }) => dismissJobInvitation(ctx, actor, params.id));
}
