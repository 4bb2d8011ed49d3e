import { Payment } from '../models/Payment.js';
import { sendDuePayment } from '../services/wallet/payments.js';

const unanswered = (name, kinds) => ({
  name,
  model: Payment,
  field: 'retryAt',
  filter: { kind: { $in: kinds } },
  handle: sendDuePayment,
});

// Apart, so that a recharge never waits behind Monday's payouts.
export default [
  unanswered('Send top-ups', ['topup']),
  unanswered('Send payouts and refunds', ['payout', 'refund']),
];
