#!/usr/bin/env node
import path from 'node:path';
import { program } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { operate, restoreFrom } from './commands/operate.ts';
import { OPERATIONS } from './commands/operations.ts';
import { serve } from './commands/serve.ts';
import { SETTING_DESCRIPTIONS } from './config.ts';
import { Refusal } from './errors.ts';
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
  .command('serve')
  .description('serve the API, the chat socket, sign-in and the web app (the default)')
  .action(() => serve({ webAppDir, demo: false }));

program
  .command('demo')
  .description('serve generated sample content with one-tap accounts, from DATA_DIR/demo')
  .action(() => serve({ webAppDir, demo: true }));

for (const [name, { description, argument }] of Object.entries(OPERATIONS)) {
  const command = program.command(name).description(description);
  if (argument) command.argument(`<${argument.name}>`, argument.description, argument.parse ?? String);
  command.action(() => operate(name, String(command.processedArgs[0] ?? '')));
}

program
  .command('restore')
  .description('fill a new DATA_DIR or an empty database from a backup')
  .argument('<folder>', 'a folder that backup wrote')
  .action(restoreFrom);

try {
  // Not commander's default command, which would take a mistyped command for an argument of serve.
  await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']);
} catch (error) {
  // A failed system call, such as making a folder, names its own cause and path.
  const isForOperator =
    error instanceof OperatorError ||
    error instanceof Refusal ||
    (error instanceof Error && 'syscall' in error);
  console.error(isForOperator ? error.message : error);
  process.exit(1);
}
