#!/usr/bin/env node
import path from 'node:path';
import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { serve } from './commands/serve.ts';
import { SETTING_DESCRIPTIONS } from './config.ts';
import { OperatorError } from './platform/operator-error.ts';

// The same from server/src and from the bundle in server/dist.
const webAppDir = path.join(import.meta.dirname, '../../app/dist');

const settingsHelp = SETTING_DESCRIPTIONS.map(
  ({ name, description }) => `  ${name.padEnd(22)}${description}`,
);

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText('after', `\nSettings, as environment variables:\n${settingsHelp.join('\n')}`);

program
  .command('serve', { isDefault: true })
  .description('serve the API, the chat socket, sign-in and the web app')
  .action(() => serve({ webAppDir, demo: false }));

program
  .command('demo')
  .description('serve generated sample content with one-tap accounts, from DATA_DIR/demo')
  .action(() => serve({ webAppDir, demo: true }));

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as making a folder, names its own cause and path.
  const isForOperator = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isForOperator ? error.message : error);
  process.exit(1);
}
