import { Room } from '../../models/Room.js';
import { RoomCarrier } from '../../models/RoomCarrier.js';
import { clock, SECOND } from '../../platform/clock.js';
import { repeat } from '../../platform/repeat.js';
import { noteCarrierGone } from './links.js';

const RENEW_EVERY_MS = SECOND;
const WATCH_EVERY_MS = 2 * SECOND;
const CARRIER_LEASE_MS = 10 * SECOND;

async function retire({ _id: carrierId, renewedAt }) {
  for (const roomId of await Room.distinct('_id', { carrierId })) {
    await noteCarrierGone(roomId, carrierId, clock.ago(Date.now() - renewedAt));
  }
  await RoomCarrier.deleteOne({ _id: carrierId, renewedAt: { $lte: renewedAt } });
}

/** Stops the billing of rooms whose process has died, as of its last renewal. */
export async function retireDeadCarriers() {
  const expired = { renewedAt: { $lt: new Date(Date.now() - CARRIER_LEASE_MS) } };
  for (const carrier of await RoomCarrier.find(expired).lean()) await retire(carrier);
}

/** Keeps this process's lease, and watches the others'. Returns a function that gives it up. */
export function holdCarrierLease({ id: carrierId, silentMs }) {
  const stopRenewing = repeat('Room carrier lease', RENEW_EVERY_MS, async () => {
    // A forwarder that hangs carries as little as a process that has died.
    const renewedAt = new Date(Date.now() - silentMs());
    await RoomCarrier.updateOne({ _id: carrierId }, { renewedAt }, { upsert: true });
  });
  const stopWatching = repeat('Dead room carriers', WATCH_EVERY_MS, retireDeadCarriers);
  return async () => {
    await Promise.all([stopRenewing(), stopWatching()]);
    await retire({ _id: carrierId, renewedAt: new Date() });
  };
}
