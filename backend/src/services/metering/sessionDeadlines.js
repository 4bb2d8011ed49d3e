import { SILENCE_CUTOFF_MS } from '#common/liveSession.js';
import { Meter } from '../../models/Meter.js';
import { Seat } from '../../models/Seat.js';
import { clock } from '../../platform/clock.js';
import { inTransaction } from '../../platform/transaction.js';
import { createTurns } from '../../platform/turns.js';
import { reserveDueMinute } from './meter.js';
import { releaseSeats } from './seats.js';

const POLL_MS = 500;
const inTurn = createTurns();

async function endIfStillSilent({ _id, sessionId }, end) {
  const silent = { _id, sessionId, lastHeartbeatAt: { $lte: clock.ago(SILENCE_CUTOFF_MS) } };
  // Ending the other side has often freed this seat, and a read costs less than a transaction.
  if (!(await Seat.exists(silent))) return;
  await inTransaction(async () => {
    const seat = await Seat.findOne(silent).lean();
    if (!seat) return;
    await end(seat);
    await releaseSeats(sessionId, _id);
  });
}

/** A deadline that calls `end(seat)`, in a transaction, when a seat has been silent for 45 s. */
export const whenSilent = (kinds, end) => ({
  name: `Heartbeat cutoff (${kinds})`,
  model: Seat,
  field: 'lastHeartbeatAt',
  afterMs: SILENCE_CUTOFF_MS,
  filter: { kind: { $in: kinds } },
  everyMs: POLL_MS,
  atOnce: 48,
  // Seats of one session that fall silent together would only conflict with each other.
  handle: (seat) => inTurn(seat.sessionId, () => endIfStillSilent(seat, end)),
});

/** A deadline that reserves each minute, and calls `end(meter)`, in a transaction, when it cannot. */
export const whenFundsRunOut = (kinds, end) => ({
  name: `Next minute (${kinds})`,
  model: Meter,
  field: 'nextMinuteAt',
  filter: { kind: { $in: kinds } },
  everyMs: POLL_MS,
  handle: ({ _id }) => reserveDueMinute(_id, end),
});
