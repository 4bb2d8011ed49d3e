import { counter, createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

/** A mail that is owed. It is stored with the change that caused it, and removed once sent. */
export const BookingMail = defineModel(
  'BookingMail',
  {
    userId: required(String),
    bookingId: required(String),
    kind: oneOf(['invitation', 'reminder', 'cancellation']),
    sendAt: createdAt,
    attempts: counter,
  },
  { indexes: [[{ sendAt: 1 }], [{ userId: 1 }]] },
);
