import { parseArgs } from 'node:util';
import { main } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';
import { lint } from './test/lint.js';

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { fix: { type: 'boolean' } },
    allowPositionals: true,
  });
  await ensurePackages({ dev: true });
  await lint({ paths: positionals, fix: values.fix, output: 'inherit' });
});
