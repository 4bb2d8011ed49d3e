import { main } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';
import { ensureWebBuild } from './setup/webBuild.js';

await main(async () => {
  await ensurePackages();
  await ensureWebBuild();
});
