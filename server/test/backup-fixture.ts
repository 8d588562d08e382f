// Writes this release's backup fixture, which every later release must open: `npm run fixture:backup`.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { backUp } from '../src/backup/back-up.ts';
import { prepareTestDatabase } from './database.ts';
import { buildSampleNetwork } from './sample-network.ts';
import { startTestServer } from './server.ts';
import { registerPerson } from './people.ts';

await prepareTestDatabase();
const server = await startTestServer();
const names = ['owner', 'friend', 'stranger'].values();
await buildSampleNetwork(() => registerPerson(server.url, names.next().value));

const folder = path.join(import.meta.dirname, 'backups', manifest.version);
await rm(folder, { recursive: true, force: true });
await backUp(server.ctx, folder, console.log);
await server.close();
