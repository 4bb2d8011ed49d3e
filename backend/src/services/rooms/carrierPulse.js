import { RoomCarrier } from '../../models/RoomCarrier.js';
import { clock, SECOND } from '../../platform/clock.js';

// A forwarder's pulse and a lease's renewal each come every second, so this is past both.
const OVERDUE_MS = 3 * SECOND;

/** This process as a carrier. `startCarrier` fills it in. */
export const ownCarrier = { id: null, silentMs: () => 0 };

async function silenceOf(carrierId) {
  if (carrierId === ownCarrier.id) return ownCarrier.silentMs();
  const lease = carrierId && (await RoomCarrier.findById(carrierId).lean());
  return lease ? Date.now() - lease.renewedAt : 0;
}

/**
 * A meter's `ending`, moved back to the last sign of life when the room's carrier is overdue. Its
 * lease takes longer to run out, and a visit can end in between.
 */
export async function whileCarried({ carrierId }, ending = {}) {
  const silentMs = await silenceOf(carrierId);
  if (silentMs < OVERDUE_MS) return ending;
  const heardAt = clock.ago(silentMs);
  return ending.at < heardAt ? ending : { ...ending, at: heardAt };
}
