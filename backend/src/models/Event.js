import { counter, defineModel, required } from '../platform/defineModel.js';

/** An event kept for a day, so that a device can catch up. */
export const Event = defineModel(
  'Event',
  {
    userId: required(String),
    sequence: required(Number),
    type: required(String),
    sessionId: String,
    payloadJson: required(String),
    aboutId: String,
    storedAt: required(Date),
  },
  {
    indexes: [
      [{ userId: 1, sequence: 1 }],
      [{ aboutId: 1 }, { sparse: true }],
      [{ storedAt: 1 }, { expireAfterSeconds: 24 * 3600 }],
    ],
  },
);

/** The last event id given out, under the account's id. */
export const EventSequence = defineModel('EventSequence', { last: counter });
