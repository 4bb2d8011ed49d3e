import { settings } from '../../config/settings.js';
import { TopUp } from '../../models/TopUp.js';
import { conflict, Refusal } from '../../platform/errors.js';
import { inTransaction } from '../../platform/transaction.js';
import { payments } from '../../providers/payments/index.js';
import { postEntry } from './ledger.js';
import { describeWallet } from './wallets.js';

function recordOutcome({ _id, userId, amountCents }, state) {
  return inTransaction(async () => {
    const { modifiedCount } = await TopUp.updateOne({ _id, state: 'pending' }, { state });
    if (modifiedCount === 0 || state !== 'succeeded') return;
    await postEntry({
      key: `topup:${_id}`,
      rows: [
        { account: 'wallet', userId, type: 'topup', amountCents },
        { account: 'provider', type: 'topup', amountCents: -amountCents },
      ],
    });
  });
}

export async function topUpWallet({ userId, idempotencyKey, amountCents }) {
  const topUp = await TopUp.findOneAndUpdate(
    { userId, idempotencyKey },
    { $setOnInsert: { amountCents } },
    { upsert: true, returnDocument: 'after' },
  ).lean();
  if (topUp.amountCents !== amountCents) {
    throw conflict('key_reused', 'That Idempotency-Key was used for another amount.');
  }

  let { state } = topUp;
  if (state === 'pending') {
    const charge = { idempotencyKey: topUp._id, userId, amountCents, currency: settings.CURRENCY };
    state = (await payments().charge(charge)).status;
    await recordOutcome(topUp, state);
  }
  if (state === 'declined') throw new Refusal(402, 'declined', 'The payment was declined.');
  return describeWallet(userId);
}
