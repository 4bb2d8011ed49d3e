import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const INSTALL_FOLDER = fileURLToPath(new URL('../../..', import.meta.url));
const DEMO_MARKER = 'demo';

export const databaseFolder = (dataDir) => path.join(dataDir, 'database');

/** A checkout keeps its data inside it. A package must not, as an upgrade replaces its folder. */
function dataHome(env) {
  const isCheckout = existsSync(path.join(INSTALL_FOLDER, 'scripts'));
  if (isCheckout) return path.join(INSTALL_FOLDER, '.data');
  const base = env.XDG_DATA_HOME || env.LOCALAPPDATA || path.join(os.homedir(), '.local/share');
  return path.join(base, 'pay-per-minute-expert');
}

const withDataDir = (env, name) => ({
  ...env,
  DATA_DIR: path.resolve(env.DATA_DIR || path.join(dataHome(env), name)),
});

export const serverEnv = (env) => withDataDir(env, 'server');

/** The demo's settings. They never lead to a real database, where sample experts do not belong. */
export function demoEnv({ MONGODB_URI, ...given }) {
  if (given.NODE_ENV === 'production') {
    throw new Error('The demo runs in local mode only. Unset NODE_ENV.');
  }
  if (MONGODB_URI) console.error('The demo ignores MONGODB_URI and uses a database of its own.');

  const env = withDataDir(given, 'demo');
  const marker = path.join(env.DATA_DIR, DEMO_MARKER);
  if (existsSync(databaseFolder(env.DATA_DIR)) && !existsSync(marker)) {
    throw new Error(`${env.DATA_DIR} holds a server's own data. Give the demo another DATA_DIR.`);
  }
  mkdirSync(env.DATA_DIR, { recursive: true, mode: 0o700 });
  writeFileSync(marker, 'This data folder belongs to the demo.\n');
  return env;
}
