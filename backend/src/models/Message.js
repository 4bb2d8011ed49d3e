import { counter, createdAt, defineModel, required } from '../platform/defineModel.js';

/** A sealed message, under the id that its sender chose. */
export const Message = defineModel(
  'Message',
  {
    threadId: required(String),
    sequence: required(Number),
    senderId: required(String),
    recipientId: required(String),
    envelope: required(Object),
    fileId: String,
    chargeCents: counter,
    sentAt: createdAt,
  },
  {
    indexes: [
      [{ threadId: 1, sequence: -1 }, { unique: true }],
      [{ senderId: 1 }],
      [{ recipientId: 1 }],
    ],
  },
);
