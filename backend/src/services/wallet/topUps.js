import { settings } from '../../config/settings.js';
import { Payment } from '../../models/Payment.js';
import { clock } from '../../platform/clock.js';
import { conflict, Refusal } from '../../platform/errors.js';
import { sendPaymentNow } from './payments.js';
import { describeWallet } from './wallets.js';

const unanswered = () =>
  new Refusal(
    503,
    'payment_pending',
    'The payment service has not answered yet. If the payment goes through, it appears in your wallet. Trying again does not charge you twice.',
  );

const declined = ({ reason }) =>
  reason === 'no_payment_method'
    ? new Refusal(402, reason, 'Add a payment method first.')
    : new Refusal(402, 'declined', 'The payment was declined. Nothing was charged.');

export async function topUpWallet({ userId, idempotencyKey, amountCents }) {
  const stored = await Payment.findOneAndUpdate(
    { userId, kind: 'topup', requestKey: `app:${idempotencyKey}` },
    { $setOnInsert: { amountCents, retryAt: clock.after(settings.PAYMENT_TIMEOUT_MS) } },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  if (stored.amountCents !== amountCents) {
    throw conflict('key_reused', 'That Idempotency-Key was used for another amount.');
  }

  const payment = stored.state === 'pending' ? await sendPaymentNow(stored) : stored;
  if (payment.state === 'pending') throw unanswered();
  if (payment.state === 'declined') throw declined(payment);
  return describeWallet(userId);
}
