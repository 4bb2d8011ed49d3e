import { PayoutSchedule } from '../models/EarningsAccount.js';
import { Payment } from '../models/Payment.js';
import { SECOND } from '../platform/clock.js';
import { sendDuePayment } from '../services/wallet/payments.js';
import { runPayouts } from '../services/wallet/payouts.js';

const unanswered = (name, kinds) => ({
  name,
  model: Payment,
  field: 'retryAt',
  filter: { kind: { $in: kinds } },
  handle: sendDuePayment,
});

export default [
  {
    name: 'Weekly payouts',
    model: PayoutSchedule,
    field: 'dueAt',
    everyMs: 10 * SECOND,
    handle: runPayouts,
  },
  // Apart, so that a recharge never waits behind Monday's payouts.
  unanswered('Send top-ups', ['topup']),
  unanswered('Send payouts and refunds', ['payout', 'refund']),
];
