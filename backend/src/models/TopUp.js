import { createdAt, defineModel, oneOf, required } from '../platform/defineModel.js';

export const TopUp = defineModel(
  'TopUp',
  {
    userId: required(String),
    idempotencyKey: required(String),
    amountCents: required(Number),
    state: oneOf(['pending', 'succeeded', 'declined'], 'pending'),
    createdAt,
  },
  { indexes: [[{ userId: 1, idempotencyKey: 1 }, { unique: true }]] },
);
