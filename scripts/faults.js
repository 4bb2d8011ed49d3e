import { main, node, run } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';

await main(async () => {
  await ensurePackages({ dev: true });
  await run(node('faults/run.js', ...process.argv.slice(2)), { output: 'inherit' });
});
