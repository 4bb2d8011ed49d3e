import { Connection, ProcessLease } from '../models/Connection.js';
import { batched } from '../platform/batched.js';
import { SECOND } from '../platform/clock.js';
import { newId } from '../platform/defineModel.js';
import { repeat } from '../platform/repeat.js';

const RENEW_EVERY_MS = 3 * SECOND;
const LEASE_MS = 20 * SECOND;

const connectionId = (socket) => `${socket.data.userId}:${socket.id}`;

async function removeProcess(processId) {
  await Connection.deleteMany({ processId });
  await ProcessLease.deleteOne({ _id: processId });
}

/** Keeps this process's sockets listed in the database, and clears away those of dead processes. */
export async function startPresence({ onLeaseLost }) {
  const processId = newId();
  const closedIds = new Set();

  async function removeClosed(ids) {
    await Connection.deleteMany({ _id: { $in: ids } });
    for (const id of ids) closedIds.delete(id);
  }

  async function renew() {
    const lease = { expiresAt: new Date(Date.now() + LEASE_MS) };
    return ProcessLease.updateOne({ _id: processId }, lease, { upsert: true });
  }

  await renew();
  const stopRenewing = repeat('Presence lease', RENEW_EVERY_MS, async () => {
    // After a long stall another process has cleared our sockets, so they must connect again.
    if ((await renew()).upsertedCount > 0) onLeaseLost();
    // Removals that failed while the database was away.
    if (closedIds.size > 0) await removeClosed([...closedIds]);
    const dead = await ProcessLease.find({ expiresAt: { $lt: new Date() } }).lean();
    for (const { _id } of dead) await removeProcess(_id);
  });

  const insertSoon = batched(async (connections) => {
    await Connection.insertMany(connections, { lean: true });
  });
  const removeSoon = batched(removeClosed);

  return {
    add: (socket) =>
      insertSoon({ _id: connectionId(socket), userId: socket.data.userId, processId }),
    remove(socket) {
      closedIds.add(connectionId(socket));
      return removeSoon(connectionId(socket));
    },
    async stop() {
      await stopRenewing();
      await removeProcess(processId);
    },
  };
}
