import { sql, type Migration } from 'kysely';
import accounts from './0001-accounts.ts';
import media from './0002-media.ts';
import profiles from './0003-profiles.ts';
import network from './0004-network.ts';
import groups from './0005-groups.ts';
import posts from './0006-posts.ts';
import jobs from './0007-jobs.ts';
import applications from './0008-applications.ts';
import chat from './0009-chat.ts';
import notifications from './0010-notifications.ts';
import discovery from './0011-discovery.ts';
import identity from './0012-identity.ts';
import readIndexes from './0013-read-indexes.ts';

/** Runs a script as one statement, which every driver can send. */
function script(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(`do $migration$ begin ${statements} end $migration$`).execute(db);
    },
  };
}

/** Forward only. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '0001-accounts': script(accounts),
  '0002-media': script(media),
  '0003-profiles': script(profiles),
  '0004-network': script(network),
  '0005-groups': script(groups),
  '0006-posts': script(posts),
  '0007-jobs': script(jobs),
  '0008-applications': script(applications),
  '0009-chat': script(chat),
  '0010-notifications': script(notifications),
  '0011-discovery': script(discovery),
  '0012-identity': script(identity),
  '0013-read-indexes': script(readIndexes),
};
