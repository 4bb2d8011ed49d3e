import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { withLock } from './processLock.js';

/** Programs are kept for each user, so they outlive the install folder. */
export const programCache = () =>
  path.join(
    process.env.XDG_CACHE_HOME || process.env.LOCALAPPDATA || path.join(os.homedir(), '.cache'),
    'pay-per-minute-expert',
  );

/** Returns the path of a conda-forge package's program, or null where micromamba can't get it. */
export async function findCondaProgram({ name, version, program }) {
  const prefix = path.join(programCache(), `${name}-${version}`);
  const executable = path.join(prefix, 'bin', program);
  // Written last, so that an interrupted install is done again.
  const marker = path.join(prefix, '.complete');
  const isInstalled = () => existsSync(marker) && existsSync(executable);

  if (isInstalled()) return executable;
  if (process.platform === 'win32' || spawnSync('micromamba', ['--version']).error) return null;

  return withLock(prefix, async () => {
    if (isInstalled()) return executable;
    console.error(`Installing ${name} ${version} from conda-forge into ${prefix} (once)…`);
    await rm(prefix, { recursive: true, force: true });
    const source = ['--override-channels', '-c', 'conda-forge', `${name}=${version}`];
    const install = spawn('micromamba', ['create', '-y', '-q', '-p', prefix, ...source], {
      stdio: ['ignore', process.stderr, process.stderr],
    });
    const [exitCode] = await once(install, 'exit');
    if (exitCode !== 0) return null;
    await writeFile(marker, '');
    return executable;
  });
}
