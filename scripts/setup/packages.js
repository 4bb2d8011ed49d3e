import { existsSync, readFileSync } from 'node:fs';
import { withLock } from '../../backend/src/providers/database/processLock.js';
import { inRoot, npm, run, withProgress } from './commands.js';

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

function isInstalled({ dev }) {
  // npm writes this record of what it installed once an install is complete.
  const record = inRoot('node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(inRoot('package-lock.json')))
    .filter(([place]) => place.includes('node_modules/'))
    .filter(([, entry]) => !entry.optional && (dev || !(entry.dev || entry.devOptional)))
    .every(([place, entry]) => place in installed && installed[place].version === entry.version);
}

/** Installs the lock file's packages unless they are there. `dev` asks for the test tools too. */
export function ensurePackages({ dev = false } = {}) {
  return withLock(inRoot('node_modules'), async () => {
    if (isInstalled({ dev })) return;
    // The last two undo what an outer `npm pack` or `npm install` passes down.
    const flags = [
      '--include=dev',
      '--ignore-scripts',
      '--no-audit',
      '--no-dry-run',
      '--no-global',
    ];
    await withProgress('Installing packages', () => run(npm('ci', ...flags)));
  });
}
