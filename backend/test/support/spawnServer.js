import { forkProcess } from './forkProcess.js';

const ENTRY = new URL('./serverProcess.js', import.meta.url);

/** The server as a process of its own, on a test clock: `{ url, child, advance(seconds), kill() }`. */
export async function spawnServer(options) {
  const { env, port = 0, startAt = new Date(), flowing = false, stdio, entry = ENTRY } = options;
  const args = [JSON.stringify({ startAt, flowing })];
  const { child, exited, nextMessage, ask } = forkProcess(entry, args, {
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...env, PORT: port },
    stdio: stdio ?? ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const { url } = await nextMessage();

  return {
    url,
    child,
    advance: (seconds) => ask({ seconds }),
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
