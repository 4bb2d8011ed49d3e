import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { findMongod } from '../backend/src/providers/database/findMongod.js';
import { freePort } from '../backend/src/platform/freePort.js';
import { withAdmin } from '../backend/src/providers/database/mongod.js';
import { eventually } from '../backend/test/support/eventually.js';

const NAME = 'faults';
const PATIENCE = { timeoutMs: 120_000 };
const hello = (port) => withAdmin(port, (command) => command({ hello: 1 }));

async function startMember({ executable, directory, onStop }) {
  const port = await freePort();
  const flags = [
    ...['--dbpath', directory, '--port', port, '--bind_ip', '127.0.0.1', '--replSet', NAME],
    ...['--wiredTigerCacheSizeGB', 0.5, '--oplogSize', 990, '--nounixsocket'],
  ];
  let child, exited;
  function launch() {
    child = spawn(executable, flags, { stdio: 'ignore' });
    exited = once(child, 'exit');
    return eventually(() => hello(port), PATIENCE);
  }
  function kill() {
    child.kill('SIGKILL');
    return exited;
  }
  await mkdir(directory, { recursive: true });
  const started = launch();
  onStop(kill);
  process.once('exit', kill);
  await started;
  return { port, launch, kill };
}

/** Three mongod processes on loopback. `killPrimary()` resolves once the victim is a member again. */
export async function startReplicaSet({ directory, onStop }) {
  const executable = await findMongod();
  const members = [];
  for (const name of ['a', 'b', 'c']) {
    members.push(await startMember({ executable, directory: path.join(directory, name), onStop }));
  }
  const hosts = members.map(({ port }) => `127.0.0.1:${port}`);
  const config = {
    _id: NAME,
    members: hosts.map((host, _id) => ({ _id, host })),
    // Quick elections, so that sessions outlive some of them although the clock races.
    settings: { electionTimeoutMillis: 1500, heartbeatIntervalMillis: 300 },
  };
  await withAdmin(members[0].port, (command) => command({ replSetInitiate: config }));

  const findPrimary = () =>
    eventually(async () => {
      const states = await Promise.all(members.map(({ port }) => hello(port)));
      const primary = members[states.findIndex((state) => state.isWritablePrimary)];
      if (primary && states.filter((state) => state.secondary).length === 2) return primary;
      throw new Error('The replica set has not settled.');
    }, PATIENCE);
  await findPrimary();

  return {
    uri: `mongodb://${hosts}/faults?replicaSet=${NAME}&heartbeatFrequencyMS=500`,
    async killPrimary() {
      const primary = await findPrimary();
      await primary.kill();
      await primary.launch();
      await findPrimary();
    },
  };
}
