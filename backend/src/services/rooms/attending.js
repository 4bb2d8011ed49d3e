import { secondsCoveredBy, billableMinutes } from '#common/price.js';
import { VIDEO_LANES } from '#common/roomLanes.js';
import { RoomAttendance } from '../../models/Room.js';
import { clock, SECOND } from '../../platform/clock.js';
import { conflict, forbidden } from '../../platform/errors.js';
import { assertCanContact } from '../members/contact.js';
import { assertCanAffordMinute, assertRateUnchanged } from '../metering/quotes.js';
import { changeRoom } from './changeRoom.js';
import { roomEnded } from './hosting.js';
import {
  addPlace,
  attendeesOf,
  findPlace,
  freeLane,
  requirePlace,
  resetDevices,
} from './places.js';
import { endVisit } from './visits.js';

const hasPaidTimeLeft = (seconds) =>
  seconds < secondsCoveredBy('room', billableMinutes('room', seconds));

async function admit(room, userId) {
  if (attendeesOf(room).length >= room.maxAttendees) throw conflict('room_full', 'Room full');
  const { muted, seconds } = await RoomAttendance.findOneAndUpdate(
    { userId, roomId: room._id },
    { $setOnInsert: { joinedAt: clock.now() }, leftAt: null, leaveReason: null },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  const place = await addPlace(room, userId, { mutedByHost: muted, bankedMs: seconds * SECOND });
  if (!hasPaidTimeLeft(seconds)) {
    await assertCanAffordMinute({ payerId: userId, kind: 'room', rateCents: room.rateCents });
  }
  return place;
}

/** Takes a seat, or keeps the one held. Billing starts later, when media connects. */
export const takePlace = (roomId, userId, { rateCents, ...devices }) =>
  changeRoom(roomId, async (room) => {
    if (room.state === 'ended') throw roomEnded();
    await assertCanContact(userId, room.hostId);
    if (room.state === 'scheduled') {
      throw conflict('room_not_started', 'The host has not started this room yet.');
    }
    assertRateUnchanged(rateCents, room.rateCents);
    resetDevices(findPlace(room, userId) ?? (await admit(room, userId)), devices);
  });

export const givePlaceUp = (roomId, userId) =>
  changeRoom(roomId, async (room) => {
    if (userId === room.hostId)
      throw conflict('host_must_end', 'A host leaves by ending the room.');
    const place = findPlace(room, userId);
    if (place) await endVisit(room, place, 'left', { actorId: userId });
  });

function videoLaneFor(room, userId) {
  const lane = freeLane(room, userId, 'videoLane');
  if (lane < VIDEO_LANES) return lane;
  const message = `${VIDEO_LANES - 1} attendees are already on video. Try again when one stops.`;
  throw conflict('cameras_full', message);
}

export const switchDevices = (roomId, userId, { microphoneOn, cameraOn }) =>
  changeRoom(roomId, (room) => {
    const place = requirePlace(room, userId);
    if (microphoneOn && place.mutedByHost) {
      throw forbidden('muted_by_host', 'The host muted you. You can unmute once they release you.');
    }
    place.microphoneOn = microphoneOn ?? place.microphoneOn;
    if (cameraOn) place.videoLane ??= videoLaneFor(room, userId);
    if (cameraOn === false) place.videoLane = null;
  });
