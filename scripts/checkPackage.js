// `npm run test:package`: installs the `npm pack` tarball, and the last commit by its git URL, each
// into an empty folder, and runs the demo from there.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { main, npm, ROOT, run, withProgress } from './setup/commands.js';
import { filesUnder } from './setup/files.js';

const NAME = 'pay-per-minute-expert';
const scratch = mkdtempSync(path.join(os.tmpdir(), 'ppme-package-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true, maxRetries: 5 }));

async function addressFrom(output) {
  for await (const line of createInterface(output)) {
    const url = line.match(/running at (\S+)/)?.[1];
    if (url) return url;
  }
  throw new Error('The executable ended without serving.');
}

async function assertServesApp(url) {
  const get = async (address) => {
    const response = await fetch(new URL(address, url));
    assert.equal(response.status, 200, `${address} gave ${response.status}.`);
    return response;
  };
  await get('/api/v1/health');
  const page = await (await get('/wallet')).text();
  const script = await get(page.match(/<script src="(.+?)"/)[1]);
  assert.match(script.headers.get('content-type'), /javascript/);
}

async function checkInstall(label, source) {
  const folder = path.join(scratch, label);
  const installed = path.join(folder, 'node_modules', NAME);
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'package.json'), '{}');
  await withProgress(`Installing from the ${label}`, () =>
    run(npm('install', source), { cwd: folder }),
  );
  const files = filesUnder(installed, /^$/);
  assert.ok(
    files.some((file) => /mobile.dist.*\.ttf$/.test(file)),
    'The icon font is missing.',
  );

  const XDG_DATA_HOME = path.join(scratch, `${label}-data`);
  const { PATH, HOME, XDG_CACHE_HOME } = process.env;
  const demo = spawn(path.join(folder, 'node_modules/.bin', NAME), [process.argv[2] ?? 'demo'], {
    cwd: folder,
    env: { PATH, HOME, XDG_CACHE_HOME, XDG_DATA_HOME, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    const url = await addressFrom(demo.stdout);
    demo.stdout.resume();
    await assertServesApp(url);
  } finally {
    demo.kill('SIGINT');
    await exited;
  }
  assert.equal(demo.exitCode, 0, 'Ctrl-C did not stop it cleanly.');
  assert.ok(existsSync(path.join(XDG_DATA_HOME, NAME)), 'The data is not in the data folder.');
  assert.deepEqual(filesUnder(installed, /^$/), files, 'It wrote into its install folder.');
  console.log(`✔ ${label}`);
}

await main(async () => {
  await run(npm('pack', '--loglevel=warn', `--pack-destination=${scratch}`));
  const [tarball] = readdirSync(scratch);
  await checkInstall('tarball', path.join(scratch, tarball));
  await checkInstall('repository', `git+${pathToFileURL(ROOT)}`);
});
