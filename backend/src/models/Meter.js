import { METER_POLICIES } from '#common/price.js';
import { counter, createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

export const Meter = defineModel(
  'Meter',
  {
    kind: oneOf(Object.keys(METER_POLICIES)),
    sessionId: required(String),
    payerId: required(String),
    payeeId: required(String),
    rateCents: required(Number),
    state: oneOf(['running', 'paused', 'settled']),
    revision: counter,
    // Time that earlier visits to the same room have paid for.
    earlierSeconds: counter,
    // The stretches that it ran, each `{ from, to }`. The last has no end while it runs.
    spans: Object,
    // What pays for each reserved minute, in order: "wallet", or the month of a free minute.
    holds: [String],
    nextMinuteAt: Date,
    receipt: Object,
    endedAt: Date,
    createdAt,
  },
  {
    indexes: [
      [{ nextMinuteAt: 1 }, { sparse: true }],
      [{ payerId: 1, state: 1 }],
      [{ payeeId: 1, createdAt: 1 }],
    ],
  },
);
