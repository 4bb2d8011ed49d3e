/**
 * How two devices agree on a WebRTC connection. One side always offers (the caller) and the other
 * always answers. The payload of a `peer.signal` event is one of:
 *
 *   { type: 'offer' | 'answer', round, sdp, signature }
 *   { type: 'request', round }      the answerer asks for an offer; round 0 when it has none
 *
 * A signal holds the whole description with every ICE candidate so far, and the offer is repeated
 * until the connection is up. So signals can be lost, doubled or reordered. The offerer raises
 * `round` to restart ICE, the answer echoes it, and lower rounds are dropped.
 */

/** The offer has one m-line for each, in this order, so that switching one on needs no new offer. */
export const MEDIA_SLOTS = [
  { name: 'microphone', kind: 'audio' },
  { name: 'camera', kind: 'video' },
  { name: 'screen', kind: 'video' },
];

/** Each side sends its state here as JSON, such as `{ "muted": false, "camera": true }`. */
export const STATE_CHANNEL = { label: 'state', options: { negotiated: true, id: 0 } };

/**
 * What a device signs to vouch for its DTLS fingerprint. It holds the whole description and not
 * only that line, so a second fingerprint cannot be slipped past our parser and into WebRTC's.
 */
export const fingerprintStatement = (sessionId, { type, round, sdp }) =>
  ['pay-per-minute-expert/dtls/1', sessionId, type, round, sdp].join('\n');

export const fingerprintOf = (sdp) => /^a=fingerprint:(.+)$/m.exec(sdp)?.[1];

/** All media is bundled on the first m-line, whose candidates are the only ones needed. */
export function candidatesOf(sdp) {
  const [, firstSection = ''] = sdp.split(/^m=/m);
  return firstSection.match(/(?<=^a=)candidate:.+$/gm) ?? [];
}
