import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a file in a process of its own: `{ child, exited, nextMessage(), ask(message) }`. Waiting for
 * a message fails if the process ends first.
 */
export function forkProcess(file, args, options) {
  const child = fork(file, args, { execArgv: [], ...options });
  const exited = once(child, 'exit');

  async function nextMessage() {
    const died = exited.then(() => Promise.reject(new Error('The server process ended.')));
    return (await Promise.race([once(child, 'message'), died]))[0];
  }

  function ask(message) {
    child.send(message);
    return nextMessage();
  }

  return { child, exited, nextMessage, ask };
}
