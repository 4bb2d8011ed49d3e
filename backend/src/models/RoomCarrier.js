import { defineModel, required } from '../platform/defineModel.js';

// Both go by real time, because they are about machines and not rules.

/** The lease of an API process whose forwarder can carry rooms. */
export const RoomCarrier = defineModel(
  'RoomCarrier',
  { renewedAt: required(Date) },
  { indexes: [[{ renewedAt: 1 }]] },
);

/** An offer on its way to a room's carrier, and the answer on its way back, under the link's id. */
export const RoomOffer = defineModel(
  'RoomOffer',
  {
    roomId: required(String),
    carrierId: required(String),
    offer: String,
    outcome: { type: String, enum: ['answered', 'refused', 'failed'] },
    answer: String,
    sentAt: { type: Date, default: () => new Date() },
  },
  { indexes: [[{ sentAt: 1 }, { expireAfterSeconds: 60 }]] },
);
