import { settings } from '../../config/settings.js';
import { Room } from '../../models/Room.js';
import { RoomOffer } from '../../models/RoomCarrier.js';
import { clock } from '../../platform/clock.js';
import { newId } from '../../platform/defineModel.js';
import { log } from '../../platform/log.js';
import { createForwarder } from '../../providers/forwarder/createForwarder.js';
import { holdCarrierLease } from './carrierLease.js';
import { ownCarrier } from './carrierPulse.js';
import { noteLinkDown, noteLinkUp } from './links.js';
import { allTurnsTaken, takeTurn } from './takeTurn.js';

const LOOPBACK = '127.0.0.1';

function forwarderNetwork() {
  const announcedIp =
    settings.FORWARDER_ANNOUNCED_IP ?? (settings.production ? undefined : LOOPBACK);
  const bindIp = announcedIp === LOOPBACK ? LOOPBACK : undefined;
  return { announcedIp, bindIp, ports: settings.FORWARDER_PORTS };
}

const routesOf = ({ places }) =>
  places
    .filter(({ linkId }) => linkId)
    .map(({ linkId, microphoneOn, audioLane, videoLane }) => ({
      linkId,
      audioLane: microphoneOn ? audioLane : null,
      videoLane,
    }));

// In turn, so that a link's end is never stored before its start.
const report = (roomId, store) =>
  takeTurn(roomId, store).catch((err) => log.error({ err }, "A forwarder's report was not stored"));

/**
 * This process as the carrier of some rooms: its forwarder follows what is stored about them, and
 * what the forwarder reports is stored in turn. So any process can act on any room.
 */
export function startCarrier() {
  const id = newId();
  const carried = new Set();

  const forwarder = createForwarder({
    network: forwarderNetwork(),
    logger: log,
    onLinkUp: ({ roomId, linkId }) => report(roomId, () => noteLinkUp(roomId, linkId)),
    onLinkDown: ({ roomId, linkId, silentMs }) => {
      const lostAt = clock.ago(silentMs);
      report(roomId, () => noteLinkDown(roomId, linkId, lostAt));
    },
  });

  Object.assign(ownCarrier, { id, silentMs: forwarder.silentMs });
  const giveUpLease = holdCarrierLease(ownCarrier);

  function follow(room) {
    if (room.carrierId === id) {
      carried.add(room._id);
      forwarder.route(room._id, routesOf(room));
    } else if (carried.delete(room._id)) forwarder.route(room._id, []);
  }

  return {
    id,
    follow,
    usage: forwarder.usage,

    /** After changes were missed. */
    async catchUp() {
      const rooms = Room.find({ $or: [{ carrierId: id }, { _id: { $in: [...carried] } }] });
      (await rooms.lean()).forEach(follow);
    },

    async answer({ _id: linkId, roomId, offer }) {
      const reply = await forwarder.connect({ roomId, linkId, offer }).then(
        (answer) => ({ outcome: answer ? 'answered' : 'refused', answer }),
        () => ({ outcome: 'failed' }),
      );
      await RoomOffer.updateOne({ _id: linkId }, reply);
    },

    async stop() {
      await forwarder.stop();
      await allTurnsTaken();
      await giveUpLease();
    },
  };
}
