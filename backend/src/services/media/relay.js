import { notFound } from '../../platform/errors.js';
import { signal } from '../../realtime/events.js';
import { listSeats } from '../metering/seats.js';

/** Passes an event to the other seat holder of a two-person session. It is neither read nor kept. */
export async function relayToPartner({ type, userId, sessionId, payload }) {
  const seats = await listSeats(sessionId);
  const own = seats.find(({ _id }) => _id === userId);
  if (!own || own.kind === 'room') throw notFound('session');
  const others = seats.filter((seat) => seat !== own).map(({ _id }) => _id);
  signal(others, { type, sessionId, payload });
}
