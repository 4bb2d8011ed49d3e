import { formatMoney } from '#common/money.js';
import { affordableMinutes } from '#common/price.js';
import { settings } from '../../config/settings.js';
import { conflict } from '../../platform/errors.js';
import { describeWallet, insufficientFunds } from '../wallet/wallets.js';

/** Nothing starts at a rate that the member has not seen. The refusal holds the new quote. */
export function assertRateUnchanged(seenRateCents, rateCents) {
  if (seenRateCents === rateCents) return;
  const message = `The rate is now ${formatMoney(rateCents, settings.CURRENCY)} a minute.`;
  throw conflict('rate_changed', message, { quote: { rateCents } });
}

/** Refuses with a 402 unless the payer has one free minute that applies, or one minute's rate. */
export async function assertCanAffordMinute({ payerId, kind, rateCents }) {
  const { spendableCents, freeMinutesLeft: freeMinutes } = await describeWallet(payerId);
  if (affordableMinutes({ kind, rateCents, spendableCents, freeMinutes }) < 1) {
    throw insufficientFunds();
  }
}
