import { RTCPeerConnection, useOPUS, useVP8 } from 'werift';

// werift would look up `.local` names by multicast, and a lite agent needs no candidates.
const CANDIDATE_LINES = /^a=(candidate:|end-of-candidates).*\r?\n?/gm;
const HELLO_VERIFY_REQUEST = 3;

/**
 * A device that is half a second late gets our DTLS hello twice, and may ask for its cookie twice.
 * werift fails the connection at the second request, which RFC 6347 (4.2.2) says to discard.
 */
function discardRepeatedCookieRequests(dtls) {
  const handle = dtls.onHandleHandshakes;
  let wasAsked = false;
  function isFresh({ msg_type: type }) {
    if (type !== HELLO_VERIFY_REQUEST) return true;
    const isFirst = !wasAsked;
    wasAsked = true;
    return isFirst;
  }
  dtls.onHandleHandshakes = (messages) => handle(messages.filter(isFresh));
}

/** A lite agent only answers the checks that reach it: it asks no STUN server and calls nobody. */
export function createLitePeer({ announcedIp, bindIp, ports }, acceptCheck) {
  return new RTCPeerConnection({
    iceLite: true,
    iceServers: [],
    iceUseIpv4: !announcedIp,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: announcedIp ? [announcedIp] : undefined,
    iceInterfaceAddresses: bindIp ? { udp4: bindIp } : undefined,
    icePortRange: ports,
    iceFilterStunResponse: acceptCheck,
    bundlePolicy: 'max-bundle',
    codecs: { audio: [useOPUS()], video: [useVP8()] },
  });
}

export const takeOffer = (peer, offer) =>
  peer.setRemoteDescription({ type: 'offer', sdp: offer.replace(CANDIDATE_LINES, '') });

/** Starts to accept the connection, and resolves with the SDP answer. */
export async function makeAnswer(peer) {
  const [transport] = peer.dtlsTransports;
  transport.onStateChange.subscribe((state) => {
    // werift makes its DTLS client just after it announces this state.
    if (state === 'connecting') queueMicrotask(() => discardRepeatedCookieRequests(transport.dtls));
  });
  await peer.setLocalDescription(await peer.createAnswer());
  const { sdp } = peer.localDescription;
  // werift says that it is a lite agent in each section, and browsers look for it above them.
  return sdp.replaceAll('a=ice-lite\r\n', '').replace(/^m=/m, 'a=ice-lite\r\nm=');
}
