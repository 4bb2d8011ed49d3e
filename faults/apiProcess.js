import { freePort } from '../backend/src/platform/freePort.js';
import { spawnServer } from '../backend/test/support/spawnServer.js';

const entry = new URL('./serverProcess.js', import.meta.url);

/** An API process on a fixed port. `onCrash` is called when it ends without having been killed. */
export async function startApiProcess({ env, startAt, onCrash, onStop }) {
  const port = await freePort();
  let server;
  async function launch() {
    server = await spawnServer({ entry, env, port, startAt });
    server.child.once('exit', (code, signal) => signal === 'SIGKILL' || onCrash(code ?? signal));
  }
  await launch();
  const kill = () => server.kill();
  onStop(kill);
  return { url: server.url, kill, killAndRestart: () => kill().then(launch) };
}
