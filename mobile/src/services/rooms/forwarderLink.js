import { addRoomLanes } from '#common/roomLanes.js';
import { MediaStream, RTCPeerConnection, playAudio } from '../media/webrtc';

const streamOf = ({ receiver }) => new MediaStream([receiver.track]);

/**
 * One connection to a room's forwarder. It needs no STUN server and sends no candidates: the
 * forwarder has a public address and answers whoever reaches it with the right credentials.
 */
export function createForwarderLink({ maxAttendees, onFailed }) {
  const connection = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const lanes = addRoomLanes(connection, maxAttendees);
  let stopSounds = [];

  connection.onconnectionstatechange = () => connection.connectionState === 'failed' && onFailed();

  return {
    /** Resolves with the server's reply, and `videos`: a stream for each video lane. */
    async open(negotiate) {
      const offer = await connection.createOffer();
      await connection.setLocalDescription(offer);
      const { answer, ...reply } = await negotiate(offer.sdp);
      await connection.setRemoteDescription({ type: 'answer', sdp: answer });
      stopSounds = lanes.audio.map((lane) => playAudio(streamOf(lane)));
      return { ...reply, videos: lanes.video.map(streamOf) };
    },

    async sendMedia(streams) {
      for (const device of ['microphone', 'camera']) {
        const track = streams[device]?.getTracks()[0] ?? null;
        const { sender } = lanes[device];
        if (sender.track !== track) await sender.replaceTrack(track);
      }
    },

    close() {
      connection.onconnectionstatechange = null;
      stopSounds.forEach((stop) => stop());
      connection.close();
    },
  };
}
