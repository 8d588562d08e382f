import path from 'node:path';
import { backUp } from '../backup/back-up.ts';
import type { Print } from '../backup/progress.ts';
import type { Context } from '../context.ts';
import { resetPassword } from '../identity/credentials.ts';
import { suspendAccount, unsuspendAccount } from '../modules/moderation/accounts.ts';
import { removeContent } from '../modules/moderation/content.ts';
import { describeOpenReports, dismissReports } from '../modules/moderation/reports.ts';

/** An operator's command that works on the data, in its own process or inside the server that holds it. */
interface Operation {
  description: string;
  /** `parse` runs in the operator's own process. */
  argument?: { name: string; description: string; parse?: (typed: string) => string };
  /** Prints as it goes, or returns what to print. */
  run(ctx: Context, argument: string, print: Print): Promise<string | void>;
}

const account = { name: 'account', description: 'the handle of one of its profiles, or its email' };

export const OPERATIONS: Record<string, Operation> = {
  backup: {
    description: 'save the database, media and secrets to a folder',
    argument: { name: 'folder', description: 'a new or empty folder', parse: (typed) => path.resolve(typed) },
    run: backUp,
  },
  reports: { description: 'list open reports, oldest first', run: describeOpenReports },
  dismiss: {
    description: 'close the reports of something, and leave it up',
    argument: { name: 'id', description: 'the id of the reported post, job or profile' },
    run: dismissReports,
  },
  remove: {
    description: 'remove content, and close its reports',
    argument: {
      name: 'id',
      description:
        'the id of a post, comment, job, project, portfolio project, gallery item or group; ' +
        "a profile's id clears its headline, bio, links and pictures",
    },
    run: removeContent,
  },
  suspend: {
    description: 'sign an account out, hide it and stop it signing in',
    argument: account,
    run: suspendAccount,
  },
  unsuspend: { description: 'undo a suspension', argument: account, run: unsuspendAccount },
  'reset-password': {
    description: 'give a person a new password, and sign them out everywhere',
    argument: { name: 'email', description: 'the email that they sign in with' },
    run: async (ctx, email) => `New password: ${await resetPassword(ctx, email)}`,
  },
};

export async function runOperation(
  ctx: Context,
  name: string,
  argument: string,
  print: Print,
): Promise<void> {
  const result = await OPERATIONS[name]?.run(ctx, argument, print);
  if (result) print(result);
}
