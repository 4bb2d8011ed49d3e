import { counter, createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

/** One request to the payment service, stored before it is sent. Its id is the idempotency key. */
export const Payment = defineModel(
  'Payment',
  {
    userId: required(String),
    kind: oneOf(['topup', 'payout', 'refund']),
    // Says which request this is to us: the app's Idempotency-Key, or a payout's Monday.
    requestKey: required(String),
    amountCents: required(Number),
    automatic: Boolean,
    // A payout's connected account, or the reference of the charge that a refund goes back to.
    destination: String,
    state: oneOf(['pending', 'succeeded', 'declined'], 'pending'),
    reference: String,
    reason: String,
    attempts: counter,
    // Set while the answer is unknown.
    retryAt: Date,
    createdAt,
  },
  {
    indexes: [
      [{ userId: 1, kind: 1, requestKey: 1 }, { unique: true }],
      [{ userId: 1, kind: 1, _id: -1 }],
      [{ retryAt: 1 }, { sparse: true }],
    ],
  },
);
