import { ensureChromium } from './setup/browser.js';
import { main, run, tool } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';
import { withTestDatabase } from './setup/testDatabase.js';
import { ensureWebBuild } from './setup/webBuild.js';

await main(async () => {
  await ensurePackages({ dev: true });
  await Promise.all([ensureWebBuild(), ensureChromium()]);
  const playwright = tool('@playwright/test/cli.js', 'test', ...process.argv.slice(2));
  await withTestDatabase(() => run(playwright, { output: 'inherit' }));
});
