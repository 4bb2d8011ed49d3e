import { HEARTBEAT_EVERY_MS, SILENCE_CUTOFF_MS } from '#common/liveSession.js';
import { Seat } from '../../models/Seat.js';
import { clock, SECOND } from '../../platform/clock.js';
import { conflict } from '../../platform/errors.js';

// Long enough for a missed heartbeat and an unanswered prompt.
const DROPPED_AFTER_MS = HEARTBEAT_EVERY_MS + 7 * SECOND;

const stillHeard = () => ({ lastHeartbeatAt: { $gt: clock.ago(SILENCE_CUTOFF_MS) } });

/** Seats these accounts in a session, inside a transaction. `actorId` only words the refusal. */
export async function takeSeats(userIds, { sessionId, kind, actorId }) {
  const taken = await Seat.find({ _id: { $in: userIds } }).lean();
  if (taken.some((seat) => seat._id === actorId)) {
    throw conflict('already_in_session', 'You are already in a call, room or work session.');
  }
  if (taken.length > 0) throw conflict('busy', 'They are busy right now. Try again soon.');

  const seat = { sessionId, kind, lastHeartbeatAt: clock.now(), dropped: false };
  await Seat.insertMany(
    userIds.map((_id) => ({ _id, ...seat })),
    { lean: true },
  );
}

/** Frees a session's seats, or only one account's. Settle first: the meter reads the seats. */
export function releaseSeats(sessionId, userId) {
  return Seat.deleteMany({ sessionId, ...(userId && { _id: userId }) });
}

export const findSeat = (userId) => Seat.findById(userId).lean();

export const listSeats = (sessionId) => Seat.find({ sessionId }).lean();

/** Returns whether the session is still live for this account. A late heartbeat revives nothing. */
export async function noteHeartbeat({ userId, sessionId, socketId }) {
  const { matchedCount } = await Seat.updateOne(
    { _id: userId, sessionId, ...stillHeard() },
    { $max: { lastHeartbeatAt: clock.now() }, dropped: false, ...(socketId && { socketId }) },
  );
  return matchedCount > 0;
}

export function noteDropped({ userId, socketId }) {
  return Seat.updateOne({ _id: userId, socketId }, { dropped: true });
}

const isDropped = (seat) => seat.dropped || seat.lastHeartbeatAt < clock.ago(DROPPED_AFTER_MS);

/** Whether a seated account's socket has closed, or its heartbeat is overdue. */
export const hasDropped = async (userId) => isDropped(await findSeat(userId));

/**
 * When billing between these accounts stops: now, or the last heartbeat of a side that has dropped.
 * The request of `actorId` shows that its side is there, unless it comes after the cutoff.
 */
export async function billableUntil({ sessionId, userIds, actorId }) {
  const now = clock.now();
  const seats = await Seat.find({ _id: { $in: userIds }, sessionId }).lean();
  const isGone = (seat) =>
    seat._id === actorId ? now - seat.lastHeartbeatAt >= SILENCE_CUTOFF_MS : isDropped(seat);
  return new Date(Math.min(now, ...seats.filter(isGone).map((seat) => seat.lastHeartbeatAt)));
}
