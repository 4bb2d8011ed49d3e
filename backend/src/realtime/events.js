import { Event, EventSequence } from '../models/Event.js';
import { newId } from '../platform/defineModel.js';
import { afterCommit, batchUntilCommit, inTransaction } from '../platform/transaction.js';

const MAX_REPLAYED = 200;

// Absent in commands that use the services without listening.
let io = null;

export function attachSocketServer(server) {
  io = server;
}

export const userChannel = (userId) => `user:${userId}`;
export const deviceChannel = (deviceId) => `device:${deviceId}`;

async function storeEvents(events) {
  const remaining = new Map();
  for (const { userId } of events) remaining.set(userId, (remaining.get(userId) ?? 0) + 1);

  // Writing the sequence in the transaction makes ids commit in order and without gaps.
  const lastIds = new Map();
  for (const [userId, count] of remaining) {
    const options = { upsert: true, returnDocument: 'after', lean: true };
    const raised = await EventSequence.findByIdAndUpdate(
      userId,
      { $inc: { last: count } },
      options,
    );
    lastIds.set(userId, raised.last - count);
  }

  const stored = events.map((event) => {
    const sequence = lastIds.get(event.userId) + 1;
    lastIds.set(event.userId, sequence);
    return { _id: newId(), ...event, sequence, storedAt: new Date() };
  });
  await Event.insertMany(stored, { lean: true });
}

/**
 * Stores an event for one account or several, with the change that caused it. It will arrive.
 * If the payload names a member, `aboutId` is their id, so that deleting them erases it.
 */
export function publish(userIds, { type, sessionId = null, payload = {}, aboutId }) {
  const payloadJson = JSON.stringify(payload);
  return inTransaction(() => {
    for (const userId of [userIds].flat()) {
      batchUntilCommit(storeEvents, {
        userId,
        type,
        sessionId,
        payloadJson,
        ...(aboutId && { aboutId }),
      });
    }
  });
}

/** Sends an event that is not stored to whichever of these accounts' devices are connected. */
export function signal(userIds, { type, sessionId = null, payload = {} }) {
  const channels = [userIds].flat().map(userChannel);
  // To Socket.IO an empty list means everyone.
  if (channels.length === 0) return;
  afterCommit(() => io?.to(channels).emit('event', { type, sessionId, payload }));
}

/** Sends an event that is not stored to this process's sockets in a channel that they joined. */
export function signalLocalChannel(channel, { type, sessionId = null, payload = {} }) {
  if (!io?.sockets.adapter.rooms.has(channel)) return;
  io.local.to(channel).emit('event', { type, sessionId, payload });
}

export function disconnectDevice(deviceId) {
  afterCommit(() => io?.in(deviceChannel(deviceId)).disconnectSockets(true));
}

export const toEvent = ({ sequence, type, sessionId, payloadJson }) => ({
  id: sequence,
  type,
  sessionId,
  payload: JSON.parse(payloadJson),
});

/** What a device missed. When that cannot be replayed whole, it resumes from the present. */
export async function findMissedEvents(userId, lastEventId) {
  const last = (await EventSequence.findById(userId).lean())?.last ?? 0;
  const count = Number.isInteger(lastEventId) ? last - lastEventId : 0;
  if (count > 0 && count <= MAX_REPLAYED) {
    const missed = await Event.find({ userId, sequence: { $gt: lastEventId, $lte: last } }).lean();
    if (missed.length === count) return { resumeFrom: lastEventId, missed: missed.map(toEvent) };
  }
  return { resumeFrom: last, missed: [] };
}
