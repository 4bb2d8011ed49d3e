// Stand-ins for a phone's WebRTC and call screen. They carry no media; browser tests do.

/** `open` holds the microphone and camera tracks that have not been closed. */
export const devices = {
  open: [],
  denied: false,
  reset: () => Object.assign(devices, { open: [], denied: false }),
};

export class MediaStream {
  constructor(tracks) {
    this.getTracks = () => tracks;
  }
}

export const mediaDevices = {
  async getUserMedia() {
    if (devices.denied) throw Object.assign(new Error('Denied'), { name: 'SecurityError' });
    const track = { enabled: true, addEventListener() {} };
    devices.open.push(track);
    return new MediaStream([track]);
  },
};

export function closeStream(stream) {
  devices.open = devices.open.filter((track) => !stream.getTracks().includes(track));
}

export class RTCPeerConnection {
  addTransceiver = () => ({ sender: { replaceTrack() {} }, receiver: { track: {} } });
  createOffer = () => ({ type: 'offer', sdp: 'offer' });
  setLocalDescription() {}
  setRemoteDescription() {}
  close() {}
}

export const playAudio = () => () => {};
export const openSystemCall = () => ({ begin() {}, setMuted() {}, close() {} });
