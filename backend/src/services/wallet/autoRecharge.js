import { WALLET_EVENTS } from '#common/events/wallet.js';
import { LOW_FUNDS_SECONDS } from '#common/liveSession.js';
import { METER_POLICIES } from '#common/price.js';
import { Payment } from '../../models/Payment.js';
import { Wallet } from '../../models/Wallet.js';
import { clock } from '../../platform/clock.js';
import { inTransaction } from '../../platform/transaction.js';
import { publish } from '../../realtime/events.js';
import { findWallet, freeMinutesIn, monthOf, spendableCentsOf } from './wallets.js';

const DEFAULT_RULE = { enabled: false, thresholdCents: 500, amountCents: 2500 };
const MINUTES_AHEAD = LOW_FUNDS_SECONDS / 60;

/** What the wallet lacks for two more minutes after the one that a session has just reserved. */
function shortfallCents(wallet, { kind, rateCents }) {
  const { usesFreeMinutes } = METER_POLICIES[kind];
  const freeMinutes = usesFreeMinutes ? freeMinutesIn(wallet, monthOf(clock.now())) : 0;
  return (MINUTES_AHEAD - freeMinutes) * rateCents - spendableCentsOf(wallet);
}

/**
 * Queues a recharge, inside a transaction, when `wallet` is under its threshold or the running
 * `session` is down to two minutes. It makes no query unless one is due.
 */
export async function rechargeIfLow(wallet, session) {
  const { enabled, thresholdCents, amountCents } = wallet.autoRecharge ?? {};
  if (!enabled || wallet.rechargeState) return;
  const shortfall = session ? shortfallCents(wallet, session) : 0;
  if (shortfall <= 0 && spendableCentsOf(wallet) >= thresholdCents) return;

  const payment = new Payment({
    userId: wallet._id,
    kind: 'topup',
    automatic: true,
    // One amount may be less than a minute costs.
    amountCents: amountCents * Math.max(1, Math.ceil(shortfall / amountCents)),
    retryAt: clock.now(),
  });
  await Wallet.updateOne({ _id: wallet._id }, { rechargeState: 'running' });
  await payment.set({ requestKey: `auto:${payment._id}` }).save();
}

const clearFailure = (userId) =>
  Wallet.updateOne({ _id: userId, rechargeState: 'failed' }, { $unset: { rechargeState: 1 } });

/** Takes a top-up's answer. A declined recharge stops the rule until the card is shown to work. */
export async function finishRecharge({ userId, automatic, amountCents, state }) {
  const succeeded = state === 'succeeded';
  if (!automatic) return succeeded && clearFailure(userId);
  const change = succeeded ? { $unset: { rechargeState: 1 } } : { rechargeState: 'failed' };
  await Wallet.updateOne({ _id: userId }, change);
  await publish(userId, { type: WALLET_EVENTS.recharged, payload: { amountCents, succeeded } });
}

export async function describeAutoRecharge(userId) {
  const { autoRecharge, rechargeState = 'ready' } = await findWallet(userId);
  return { ...DEFAULT_RULE, ...autoRecharge, state: rechargeState };
}

export function saveAutoRecharge(userId, autoRecharge) {
  return inTransaction(async () => {
    await Wallet.updateOne({ _id: userId }, { autoRecharge });
    await clearFailure(userId);
    await rechargeIfLow(await findWallet(userId));
    return describeAutoRecharge(userId);
  });
}
