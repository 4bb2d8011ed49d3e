import { RtpHeader, RtpPacket } from 'werift';
import { createSplicer } from './splicer.js';

/** One lane of one viewer. It carries one feed after another, as a single unbroken stream. */
export function createOutlet(sender) {
  const splicer = createSplicer(sender.codec.clockRate);
  let currentFeed = null;
  let needsKeyFrame = false;

  return {
    ssrc: sender.ssrc,

    wantKeyFrame() {
      needsKeyFrame = true;
    },

    /** `canStartHere` is true for audio, and for the first packet of a key frame. */
    send(feed, { header, payload }, canStartHere) {
      if (canStartHere) needsKeyFrame = false;
      // Asked again until one comes, since a request or its answer can be lost.
      else if (needsKeyFrame || feed !== currentFeed) feed.link.askForKeyFrame();

      if (feed !== currentFeed) {
        if (!canStartHere) return;
        currentFeed = feed;
        splicer.cut();
      }
      const position = splicer.place(header, performance.now());
      if (!position) return;
      sender.sendRtp(new RtpPacket(new RtpHeader({ ...position, marker: header.marker }), payload));
    },
  };
}
