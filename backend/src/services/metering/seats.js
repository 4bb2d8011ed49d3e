import { HEARTBEAT_EVERY_MS, SILENCE_CUTOFF_MS } from '#common/liveSession.js';
import { Seat } from '../../models/Seat.js';
import { batched } from '../../platform/batched.js';
import { clock, SECOND } from '../../platform/clock.js';
import { conflict } from '../../platform/errors.js';
import { queueRemoval, queueReplace, readById, readByIds } from '../../platform/transaction.js';

// Long enough for a missed heartbeat and an unanswered prompt.
const DROPPED_AFTER_MS = HEARTBEAT_EVERY_MS + 7 * SECOND;

export const findSeat = (userId) => readById(Seat, userId);

export const listSeats = (sessionId) => Seat.find({ sessionId }).lean();

export const isSilent = (seat) => seat.lastHeartbeatAt <= clock.ago(SILENCE_CUTOFF_MS);

async function findSeatsIn(sessionId, userIds) {
  return (await readByIds(Seat, userIds)).filter((seat) => seat?.sessionId === sessionId);
}

/** Seats these accounts in a session, inside a transaction. `actorId` only words the refusal. */
export async function takeSeats(userIds, { sessionId, kind, actorId }) {
  const taken = (await readByIds(Seat, userIds)).filter(Boolean);
  if (taken.some((seat) => seat._id === actorId)) {
    throw conflict('already_in_session', 'You are already in a call, room or work session.');
  }
  if (taken.length > 0) throw conflict('busy', 'They are busy right now. Try again soon.');

  const seat = { sessionId, kind, lastHeartbeatAt: clock.now(), dropped: false };
  for (const _id of userIds) queueReplace(Seat, { _id, ...seat });
}

/**
 * Frees the seats that one account or several hold in a session, inside a transaction. Settle
 * first: the meter reads the seats.
 */
export async function releaseSeats(sessionId, userIds) {
  for (const { _id } of await findSeatsIn(sessionId, [userIds].flat())) queueRemoval(Seat, _id);
}

const storeHeartbeat = batched(async (beats) => {
  const updates = beats.map(({ userId, sessionId, socketId, at }) => ({
    updateOne: {
      filter: {
        _id: userId,
        sessionId,
        lastHeartbeatAt: { $gt: new Date(at - SILENCE_CUTOFF_MS) },
      },
      update: {
        $max: { lastHeartbeatAt: at },
        $set: { dropped: false, ...(socketId && { socketId }) },
      },
    },
  }));
  const { matchedCount } = await Seat.collection.bulkWrite(updates);
  if (matchedCount === beats.length) return beats.map(() => true);

  // The reply does not say which ones missed.
  const seats = await readByIds(
    Seat,
    beats.map(({ userId }) => userId),
  );
  return beats.map(
    ({ sessionId, at }, index) =>
      seats[index]?.sessionId === sessionId && seats[index].lastHeartbeatAt >= at,
  );
});

/**
 * Takes `{ userId, sessionId, socketId }`, and returns whether the session is still live for that
 * account. A late heartbeat revives nothing.
 */
export const noteHeartbeat = (beat) => storeHeartbeat({ ...beat, at: clock.now() });

/** Takes `{ userId, socketId }` of a socket that has closed. */
export const noteDropped = batched(async (drops) => {
  const updates = drops.map(({ userId, socketId }) => ({
    updateOne: { filter: { _id: userId, socketId }, update: { $set: { dropped: true } } },
  }));
  await Seat.collection.bulkWrite(updates);
});

const isDropped = (seat) => seat.dropped || seat.lastHeartbeatAt < clock.ago(DROPPED_AFTER_MS);

/** Whether a seated account's socket has closed, or its heartbeat is overdue. */
export const hasDropped = async (userId) => isDropped(await findSeat(userId));

/**
 * When billing between these accounts stops: now, or the last heartbeat of a side that has dropped.
 * The request of `actorId` shows that its side is there, unless it comes after the cutoff.
 */
export async function billableUntil({ sessionId, userIds, actorId }) {
  const now = clock.now();
  const seats = await findSeatsIn(sessionId, userIds);
  const isGone = (seat) => (seat._id === actorId ? isSilent(seat) : isDropped(seat));
  return new Date(Math.min(now, ...seats.filter(isGone).map((seat) => seat.lastHeartbeatAt)));
}
