import { settings } from '../../config/settings.js';
import { Payment } from '../../models/Payment.js';
import { clock, HOUR, SECOND } from '../../platform/clock.js';
import { log } from '../../platform/log.js';
import { inTransaction } from '../../platform/transaction.js';
import { askProvider } from '../../providers/payments/answers.js';
import { finishRecharge } from './autoRecharge.js';
import { flagForNextRun } from './earnings.js';
import { postEntry } from './ledger.js';

/*
 * A payment is stored, then sent, then its answer is recorded. Whatever interrupts that, `retryAt`
 * brings it back, and the provider is first asked what became of it. Money that leaves is taken
 * from the member when the payment is stored; money that arrives is credited with the answer.
 */

const FIRST_RETRY_MS = 5 * SECOND;

const KINDS = {
  topup: { account: 'wallet', method: 'charge' },
  payout: { account: 'earnings', method: 'payout', destinationName: 'accountId' },
  refund: { account: 'wallet', method: 'refund', destinationName: 'chargeReference' },
};

function post({ _id, kind, userId }, amountCents, note) {
  return postEntry({
    key: note === 'returned' ? `returned:${_id}` : `${kind}:${_id}`,
    rows: [
      { account: KINDS[kind].account, userId, type: kind, amountCents, ...(note && { note }) },
      { account: 'provider', type: kind, amountCents: -amountCents },
    ],
  });
}

/** Takes a payout or refund from the member's account, and queues it for the provider. */
export function queueOutgoing(fields) {
  return inTransaction(async () => {
    const payment = await Payment.create({ ...fields, retryAt: clock.now() });
    await post(payment, -payment.amountCents);
  });
}

async function applyOutcome(payment) {
  const { kind, userId, amountCents, automatic, state } = payment;
  if (kind === 'topup') {
    if (state === 'succeeded') await post(payment, amountCents, automatic && 'automatic');
    await finishRecharge(payment);
  } else if (state === 'declined') {
    await post(payment, amountCents, 'returned');
    if (kind === 'payout') await flagForNextRun(userId);
  }
}

function recordOutcome(_id, { status, ...details }) {
  return inTransaction(async () => {
    const recorded = await Payment.findOneAndUpdate(
      { _id, state: 'pending' },
      { state: status, ...details, $unset: { retryAt: 1 } },
      { returnDocument: 'after', lean: true },
    );
    if (recorded) await applyOutcome(recorded);
    return recorded ?? Payment.findById(_id).lean();
  });
}

async function fetchOutcome({ _id, kind, userId, amountCents, destination = null, ...payment }) {
  const { method, destinationName } = KINDS[kind];
  const request = {
    idempotencyKey: _id,
    userId,
    amountCents,
    currency: settings.CURRENCY,
    ...(destinationName
      ? { [destinationName]: destination }
      : { automatic: Boolean(payment.automatic) }),
  };
  // Services forget idempotency keys after a while, so a repeat alone could pay twice.
  const known =
    payment.attempts > 0 && (await askProvider('findOutcome', { ...request, operation: method }));
  return known || askProvider(method, request);
}

const retryAfter = (waitedMs, attempts) =>
  clock.after(waitedMs + Math.min(HOUR, FIRST_RETRY_MS * 2 ** attempts));

/** Counts an attempt, and keeps the retries off the payment for as long as the provider may take. */
async function claimAttempt({ _id, attempts }) {
  const { modifiedCount } = await Payment.updateOne(
    { _id, state: 'pending', attempts },
    { attempts: attempts + 1, retryAt: retryAfter(2 * settings.PAYMENT_TIMEOUT_MS, attempts) },
  );
  return modifiedCount > 0;
}

async function attempt(payment) {
  const { _id, attempts } = payment;
  const outcome = await fetchOutcome(payment).catch((error) => {
    log.warn({ err: error, paymentId: _id }, 'A payment has no answer yet');
  });
  if (outcome) return recordOutcome(_id, outcome);
  await Payment.updateOne({ _id, state: 'pending' }, { retryAt: retryAfter(0, attempts) });
  return payment;
}

/** For a member who is waiting: asks even if another request is asking, and returns the payment. */
export async function sendPaymentNow(payment) {
  await claimAttempt(payment);
  return attempt(payment);
}

export async function sendDuePayment(payment) {
  if (await claimAttempt(payment)) await attempt(payment);
}
