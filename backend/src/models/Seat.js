import { defineModel, required } from '../platform/defineModel.js';

/** An account's place in a timed session, under the account's id: one at a time. */
export const Seat = defineModel(
  'Seat',
  {
    sessionId: required(String),
    kind: required(String),
    lastHeartbeatAt: required(Date),
    // The socket that sent the last heartbeat, and whether it has closed since.
    socketId: String,
    dropped: { type: Boolean, default: false },
  },
  { indexes: [[{ lastHeartbeatAt: 1 }], [{ sessionId: 1 }]] },
);
