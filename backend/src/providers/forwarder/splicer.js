// werift loses count of SRTP's sequence rollovers after a step of 100 packets or more.
const MAX_STEP = 48;
export const RECENT_PACKETS = 64;

/** The signed distance between two 16-bit sequence numbers. */
const stepBetween = (from, to) => ((to - from) << 16) >> 16;

/**
 * Renumbers RTP packets so that a viewer sees one stream where there were mutes and changes of
 * speaker. Between cuts it keeps the gaps and the order, so that lost packets can be asked for.
 */
export function createSplicer(clockRate) {
  const newest = { sequenceNumber: 0, timestamp: 0, at: null };
  let shift = null;
  let packetsSinceCut = 0;
  const recent = new Array(RECENT_PACKETS);

  function spliceAt(header, now) {
    const ticks = Math.max(1, Math.round(((now - (newest.at ?? now)) * clockRate) / 1000));
    packetsSinceCut = 0;
    shift = {
      sequenceNumber: newest.sequenceNumber + 1 - header.sequenceNumber,
      timestamp: newest.timestamp + ticks - header.timestamp,
    };
  }

  const stepTo = (header) =>
    stepBetween(newest.sequenceNumber, header.sequenceNumber + shift.sequenceNumber);

  return {
    /** The next packet belongs to another stream. */
    cut() {
      shift = null;
    },

    /** The packet's outgoing `{ sequenceNumber, timestamp }`, or null for a repeat or a late one. */
    place(header, now) {
      if (!shift) spliceAt(header, now);
      // A long gap shrinks to one that still tells the viewer that packets were lost.
      shift.sequenceNumber -= Math.max(0, stepTo(header) - MAX_STEP);
      const step = stepTo(header);
      if (step <= -Math.min(packetsSinceCut, MAX_STEP)) return null;

      const position = {
        sequenceNumber: (header.sequenceNumber + shift.sequenceNumber) & 0xffff,
        timestamp: (header.timestamp + shift.timestamp) >>> 0,
      };
      const slot = position.sequenceNumber % RECENT_PACKETS;
      if (step <= 0 && recent[slot] === position.sequenceNumber) return null;
      recent[slot] = position.sequenceNumber;
      if (step > 0) {
        newest.sequenceNumber = position.sequenceNumber;
        newest.timestamp = position.timestamp;
        newest.at = now;
        packetsSinceCut = step === MAX_STEP ? 1 : packetsSinceCut + step;
      }
      return position;
    },
  };
}
