// Installs the package outside the checkout and uses it: `npm run test:install`, or `-- git` for a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { runCommand, startServerProcess } from './command.ts';
import { registerPerson } from './people.ts';

const checkout = path.join(import.meta.dirname, '../..');
const folder = mkdtempSync(path.join(tmpdir(), 'creative-network-install-'));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8' }).trim();

async function useInstalled(command: string[]) {
  const settings = { DATA_DIR: path.join(folder, 'data') };
  const server = await startServerProcess(settings, command);
  try {
    const page = await fetch(`${server.url}/app/jobs`);
    assert.match(page.headers.get('content-security-policy'), /script-src 'self';/);
    const script = await fetch(server.url + /<script src="([^"]+)"/.exec(await page.text())[1]);
    assert.match(script.headers.get('content-type'), /javascript/);
    assert.match(script.headers.get('cache-control'), /immutable/);
    assert.ok(script.headers.get('content-encoding'));
    const assets = (await script.text()).match(/\/app\/assets\/[^"']+\.(ttf|woff2|png)/g);
    for (const asset of assets) assert.ok((await fetch(server.url + asset, { method: 'HEAD' })).ok, asset);

    // Between them, these use every worker thread and native library.
    const person = await registerPerson(server.url);
    for (const file of ['phone.heic', 'clip-with-gps.mp4']) await person.upload(file);
    assert.match(
      (await runCommand(['backup', path.join(folder, 'backup')], settings, command)).stdout,
      /Backed up/,
    );
    assert.equal(await server.stop('SIGTERM'), 0);
  } finally {
    await server.stop();
  }
}

try {
  const source =
    process.argv[2] === 'git'
      ? `git+${pathToFileURL(checkout).href}`
      : path.join(folder, npm(checkout, 'pack', '--pack-destination', folder).split('\n').at(-1));
  npm(folder, 'install', '--global', '--install-links', '--prefix', folder, '--prefer-offline', source);
  for (const tool of ['expo', 'react-native', 'esbuild', 'typescript']) {
    assert.ok(
      !existsSync(path.join(folder, 'lib/node_modules/creative-network/node_modules', tool)),
      `${tool} was installed`,
    );
  }
  await useInstalled([path.join(folder, 'bin/creative-network')]);
  console.log(`Installed from ${source}: the command serves the API and the web app.`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
