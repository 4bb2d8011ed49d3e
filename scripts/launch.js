// `npm start`, `npm run demo` and `npm run operator`: set up the checkout, then be the executable.
import { main } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';
import { ensureWebBuild } from './setup/webBuild.js';

await main(async () => {
  await ensurePackages();
  if (process.argv[2] !== 'operator') await ensureWebBuild();
});
await import('../backend/src/cli/main.js');
