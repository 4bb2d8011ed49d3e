import { changeRoom } from './changeRoom.js';
import { connectionDeadline, isConnected, requirePlace } from './places.js';
import { alignMeters } from './visits.js';

// A link is a device's connection to the forwarder. Billing follows what the forwarder reports.

const placeWith = (room, linkId) => room.places.find((place) => place.linkId === linkId);

function disconnect(place) {
  place.linkId = null;
  if (isConnected(place)) place.connectBy = connectionDeadline();
}

/** Gives a member a new link in place of their last. A room with no carrier takes `carrierId`. */
export const replaceLink = ({ roomId, userId, linkId, carrierId }) =>
  changeRoom(roomId, async (room) => {
    const place = requirePlace(room, userId);
    disconnect(place);
    place.linkId = linkId;
    room.carrierId ??= carrierId;
    await alignMeters(room, { actorId: userId });
  });

export const noteLinkUp = (roomId, linkId) =>
  changeRoom(roomId, async (room) => {
    const place = placeWith(room, linkId);
    if (place) place.connectBy = null;
    await alignMeters(room);
  });

/** Billing stops `at` the moment that the link last worked. The place is kept for a reconnection. */
export const noteLinkDown = (roomId, linkId, at) =>
  changeRoom(roomId, async (room) => {
    const place = placeWith(room, linkId);
    if (place) disconnect(place);
    await alignMeters(room, { at });
  });

/** Every link went with the carrier. Whichever process gets the next offer takes the room over. */
export const noteCarrierGone = (roomId, carrierId, at) =>
  changeRoom(roomId, async (room) => {
    if (room.carrierId !== carrierId) return;
    delete room.carrierId;
    room.places.forEach(disconnect);
    await alignMeters(room, { at });
  });
