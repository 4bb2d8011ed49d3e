import { CORE_EVENTS } from '#common/events/core.js';
import { clock } from '../../platform/clock.js';
import { noteHeartbeat } from '../../services/metering/seats.js';
import { expectHeartbeats } from '../heartbeatPrompts.js';

export default [
  {
    type: CORE_EVENTS.heartbeat,
    inSession: true,
    async handle({ userId, sessionId, socket }) {
      const live = await noteHeartbeat({ userId, sessionId, socketId: socket.id });
      if (live && socket.connected) expectHeartbeats(socket);
      return { live, serverTime: clock.now() };
    },
  },
];
