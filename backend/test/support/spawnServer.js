import { fork } from 'node:child_process';
import { once } from 'node:events';

const ENTRY = new URL('./serverProcess.js', import.meta.url);

/** The server as a process of its own, on a test clock: `{ url, child, advance(seconds), kill() }`. */
export async function spawnServer(options) {
  const { env, port = 0, startAt = new Date(), flowing = false, stdio, entry = ENTRY } = options;
  const child = fork(entry, [JSON.stringify({ startAt, flowing })], {
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...env, PORT: port },
    execArgv: [],
    stdio: stdio ?? ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const nextMessage = async () => {
    const died = exited.then(() => Promise.reject(new Error('The server process ended.')));
    return (await Promise.race([once(child, 'message'), died]))[0];
  };
  const { url } = await nextMessage();

  return {
    url,
    child,
    advance(seconds) {
      child.send({ seconds });
      return nextMessage();
    },
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
