import { EventEmitter, once } from 'node:events';
import mongoose from 'mongoose';
import { ROOM_EVENTS } from '#common/events/rooms.js';
import { Block } from '../../models/Block.js';
import { Room } from '../../models/Room.js';
import { RoomOffer } from '../../models/RoomCarrier.js';
import { SECOND } from '../../platform/clock.js';
import { newId } from '../../platform/defineModel.js';
import { invalid, Refusal } from '../../platform/errors.js';
import { followChanges } from '../../platform/followChanges.js';
import { log } from '../../platform/log.js';
import { inTransaction } from '../../platform/transaction.js';
import { signalLocalChannel, userChannel } from '../../realtime/events.js';
import { startCarrier } from './carrier.js';
import { endBlockedVisit } from './endings.js';
import { replaceLink } from './links.js';
import { takeTurn } from './takeTurn.js';
import { toInsideView } from './views.js';

const ANSWER_TIMEOUT_MS = 12 * SECOND;

const answers = new EventEmitter().setMaxListeners(0);
let carrier = null;

export const forwarderUsage = () => carrier.usage();

const inBackground = (work) => void work.catch((err) => log.error({ err }, 'A room step failed'));

function onRoom({ fullDocument: room }) {
  carrier.follow(room);
  const event = { type: ROOM_EVENTS.changed, sessionId: room._id, payload: toInsideView(room) };
  for (const { userId } of room.places) signalLocalChannel(userChannel(userId), event);
}

function onOffer({ fullDocument: offer }) {
  if (offer.carrierId === carrier.id) inBackground(carrier.answer(offer));
}

const onAnswer = ({ documentKey, updateDescription }) =>
  answers.emit(documentKey._id, updateDescription.updatedFields);

const onBlock = ({ fullDocument }) => inBackground(endBlockedVisit(fullDocument));

const HANDLERS = [
  [Room, 'replace', onRoom],
  [RoomOffer, 'insert', onOffer],
  [RoomOffer, 'update', onAnswer],
  [Block, 'insert', onBlock],
].map(([{ collection }, operationType, handle]) => ({
  name: collection.name,
  operationType,
  handle,
}));

/** One stream for all of these, so that an offer is never seen before its room's change. */
export async function startRoomFeed() {
  carrier = startCarrier();
  const wanted = HANDLERS.map(({ name, operationType }) => ({ 'ns.coll': name, operationType }));
  const stopFollowing = await followChanges({
    name: 'Room changes',
    source: mongoose.connection.db,
    pipeline: [{ $match: { $or: wanted } }],
    onOpen: carrier.catchUp,
    onChange: (change) =>
      HANDLERS.find(
        ({ name, operationType }) =>
          name === change.ns.coll && operationType === change.operationType,
      ).handle(change),
  });
  return async () => {
    await stopFollowing();
    await carrier.stop();
  };
}

/** Takes a device's offer to the room's forwarder, on whichever process that runs. */
export async function negotiateLink(roomId, userId, offer) {
  const linkId = newId();
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  const replied = once(answers, linkId, { signal }).catch(() => [{ outcome: 'failed' }]);

  const storeOffer = async () => {
    const room = await replaceLink({ roomId, userId, linkId, carrierId: carrier.id });
    await RoomOffer.create([{ _id: linkId, roomId, carrierId: room.carrierId, offer }]);
    return room;
  };
  const { revision } = await takeTurn(roomId, () => inTransaction(storeOffer));
  const [{ outcome, answer }] = await replied;
  await RoomOffer.deleteOne({ _id: linkId });

  if (outcome === 'answered') return { answer, linkId, revision };
  if (outcome === 'refused') throw invalid({ offer: "That is not an offer for a room's media." });
  throw new Refusal(503, 'forwarder_unavailable', 'The room cannot be reached. Try again.');
}
