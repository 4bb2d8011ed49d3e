import { CAMERA_ENCODING } from '#common/roomLanes.js';
import { placeOf } from '#common/rooms.js';
import { createLocalMedia } from '../media/localMedia';
import { openSystemCall } from '../media/systemCall';
import { keepAlive } from '../socket';
import { keepConnected } from './roomConnection';

const TILE_VIDEO = {
  width: { ideal: 640 },
  height: { ideal: 360 },
  frameRate: { ideal: CAMERA_ENCODING.maxFramerate },
};

// The next event or reconnection makes up for a request that is lost.
const ignore = () => {};

export async function openRoomMedia() {
  const localMedia = createLocalMedia({ video: TILE_VIDEO });
  await localMedia.getState().setMicrophone(true);
  return localMedia;
}

/**
 * This device's part in one room: media and heartbeats. It lives outside React, so the room goes
 * on while the member looks at other screens. `follow` takes each new copy of the room.
 */
export function createRoomSession(options) {
  const { room, userId, localMedia, negotiate, setDevices, reload, onHangUp, onOver } = options;
  const media = () => localMedia.getState();

  const { maxAttendees } = room;
  const connection = keepConnected({ maxAttendees, localMedia, negotiate, onMoved: onOver });
  const stopHeartbeats = keepAlive(room.id, () => reload().catch(ignore));
  const systemCall = openSystemCall({
    sessionId: room.id,
    person: { id: room.id, displayName: room.title },
    hasVideo: true,
    onEnd: () => onHangUp().catch(ignore),
    onMute(muted) {
      if (muted !== media().muted) setMicrophone(!muted).catch(() => systemCall.setMuted(true));
    },
  });
  systemCall.begin();

  /** Muting is at once; unmuting waits for the server, which knows of the host's mute. */
  async function setMicrophone(on) {
    if (!on) media().setMuted(true);
    else if (!(await media().setMicrophone(true))) return;
    const { microphoneOn } = placeOf(await setDevices({ microphoneOn: on }), userId) ?? {};
    if (on && microphoneOn) media().setMuted(false);
  }

  async function setCamera(on) {
    if (!(await media().setCamera(on))) return;
    await setDevices({ cameraOn: true }).catch((error) => {
      media().setCamera(false);
      throw error;
    });
  }

  const stopFollowingMedia = localMedia.subscribe((now, before) => {
    if (now.muted !== before.muted) systemCall.setMuted(now.muted);
    // Also when a device is unplugged, so that nobody looks at a frozen picture.
    if (before.camera && !now.camera) setDevices({ cameraOn: false }).catch(ignore);
    if (before.microphone && !now.microphone) setMicrophone(false).catch(ignore);
  });

  return {
    roomId: room.id,
    title: room.title,
    localMedia,
    remoteMedia: connection.store,
    setMicrophone,
    setCamera,

    follow(latest) {
      const place = placeOf(latest, userId);
      if (!place) return onOver();
      if (!place.microphoneOn) media().setMuted(true);
      if (place.runningSince && !latest.meter) reload().catch(ignore);
      connection.follow({ linkId: place.linkId, revision: latest.revision });
    },

    close() {
      stopFollowingMedia();
      stopHeartbeats();
      connection.close();
      media().close();
      systemCall.close();
    },
  };
}
