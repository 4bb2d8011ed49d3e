import { counter, defineModel } from '../platform/defineModel.js';

/** Under the account's id. */
export const Wallet = defineModel('Wallet', {
  revision: counter,
  balanceCents: counter,
  reservedCents: counter,
  // By UTC month ("2027-01"), so the allowance resets on the 1st without anything having to run.
  freeMinutesUsed: { type: Map, of: Number, default: () => ({}) },
  autoRecharge: { enabled: Boolean, thresholdCents: Number, amountCents: Number },
  // Absent while a recharge may start.
  rechargeState: { type: String, enum: ['running', 'failed'] },
});
