import { defineModel } from '../platform/defineModel.js';

/** Socket.IO's adapter passes packets between processes through this collection. */
export const RelayedPacket = defineModel(
  'RelayedPacket',
  { createdAt: Date },
  { indexes: [[{ createdAt: 1 }, { expireAfterSeconds: 60 }]] },
);
