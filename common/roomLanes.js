/**
 * A room's media travels in numbered lanes: one audio lane for each place and four video lanes,
 * with the host in lane 0 of both. A connection is negotiated once, for every lane, so people come
 * and go without anyone else negotiating again.
 */
export const HOST_LANE = 0;
export const VIDEO_LANES = 4;
export const MAX_ATTENDEES = 20;

/** What each camera may send. Four of them fit a 2 Mbit/s downlink. */
export const CAMERA_ENCODING = { maxBitrate: 400_000, maxFramerate: 20 };

/** Adds to a peer connection the transceivers that the forwarder expects in an offer. */
export function addRoomLanes(peer, maxAttendees) {
  const receive = (kind, length) =>
    Array.from({ length }, () => peer.addTransceiver(kind, { direction: 'recvonly' }));
  return {
    microphone: peer.addTransceiver('audio', { direction: 'sendonly' }),
    camera: peer.addTransceiver('video', {
      direction: 'sendonly',
      sendEncodings: [{ ...CAMERA_ENCODING }],
    }),
    video: receive('video', VIDEO_LANES),
    audio: receive('audio', maxAttendees + 1),
  };
}
