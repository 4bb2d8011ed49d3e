import { newId } from '../support/newId';

export default function roomFakes({ data }) {
  const startAt = new Date().toISOString();
  const host = { id: newId(), displayName: 'Elena Expert', photoUrl: null };
  const placeFor = ({ id, displayName }, audioLane, microphoneOn) => ({
    ...{ id, displayName, photoUrl: null, joinedAt: startAt, audioLane, videoLane: null },
    ...{ microphoneOn, mutedByHost: false, linkId: null, connected: true },
    ...{ bankedMs: 0, runningSince: null },
  });
  data.room = {
    ...{ id: newId(), revision: 1, title: 'Tax clinic', host, rateCents: 150 },
    ...{ maxAttendees: 2, seatsUsed: 0, state: 'live', startAt, endReason: null },
    ...{ people: [], meter: null, attendance: null, earningCents: null },
  };

  const change = (changes) =>
    (data.room = { ...data.room, ...changes, revision: data.room.revision + 1 });
  data.changeMyPlace = (changes) => {
    const [hostPlace, place] = data.room.people;
    return change({ people: [hostPlace, { ...place, ...changes }] });
  };

  return {
    listRooms: () => ({ items: [data.room], nextCursor: null }),
    getRoom: () => data.room,
    createRoom: ({ body: { title, rateCents } }) =>
      change({ title, rateCents, state: 'scheduled' }),
    joinRoom: ({ body }) =>
      change({
        seatsUsed: 1,
        people: [placeFor(host, 0, true), placeFor(data.me, 1, body.microphoneOn)],
      }),
    connectRoomMedia() {
      const linkId = newId();
      return { answer: 'answer', linkId, revision: data.changeMyPlace({ linkId }).revision };
    },
    setRoomDevices: ({ body: { cameraOn, ...microphone } }) =>
      data.changeMyPlace({
        ...microphone,
        ...(cameraOn !== undefined && { videoLane: cameraOn ? 1 : null }),
      }),
  };
}
