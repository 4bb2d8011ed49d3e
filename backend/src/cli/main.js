#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { withCleanups } from '../platform/cleanups.js';
import { addOperatorCommand } from './operatorCommand.js';
import { serve, serveDemo } from './serve.js';

const { name, description, version } = JSON.parse(
  readFileSync(new URL('../../../package.json', import.meta.url), 'utf8'),
);

const SETTINGS_HELP = `
Settings are environment variables: PORT, HOST, DATA_DIR, MONGODB_URI and the others in
docs/production.md.`;

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see the usage.')
  .addHelpText('afterAll', SETTINGS_HELP);

program.command('start').description('serve the API and the web app').action(serve);
program
  .command('demo')
  .description('serve them with sample experts, from a data folder of its own')
  .action(serveDemo);

try {
  const { stop } = await withCleanups(async (onStop) => {
    await addOperatorCommand(program, { onStop });
    await program.parseAsync();
  });
  await stop();
} catch (error) {
  const isBug = error instanceof TypeError || error instanceof ReferenceError;
  console.error(isBug ? error : error.message);
  process.exit(1);
}
