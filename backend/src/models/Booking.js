import { createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

export const Booking = defineModel(
  'Booking',
  {
    expertId: required(String),
    memberId: required(String),
    // Both ids again, so that one index lists an account's bookings on either side.
    partyIds: [String],
    startAt: required(Date),
    endAt: required(Date),
    durationMin: required(Number),
    rateCents: required(Number),
    state: oneOf(['booked', 'cancelled', 'done'], 'booked'),
    // The next reminder or, after the last one, the end.
    dueAt: Date,
    cancelledAt: Date,
    cancelledBy: String,
    cancelledLate: { type: Boolean, default: false },
    createdAt,
  },
  {
    indexes: [[{ partyIds: 1, state: 1, startAt: 1, _id: 1 }], [{ dueAt: 1 }, { sparse: true }]],
  },
);
