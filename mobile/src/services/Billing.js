import { PLANS, testReceiptFor, TIERS } from '#common/plans.js';
import { onSignOut } from './session';

let purchase = null;
onSignOut(() => (purchase = null));

/**
 * The app stores' billing. This is the local version: fixed plans, and a purchase kept in memory
 * whose receipt only a server on test money accepts. A store's version replaces this file.
 */
export const Billing = {
  /** `[{ tier, label, attendeeLimit, priceCents }]`, smallest first. */
  getPlans: async () => TIERS.map((tier) => ({ tier, ...PLANS[tier] })),

  /** Buys or changes the subscription; `free` cancels it. Resolves with `{ tier, receipt? }`. */
  async purchase(tier) {
    purchase = tier === 'free' ? null : { tier, receipt: testReceiptFor(tier) };
    return purchase ?? { tier };
  },

  /** The purchase that the store holds for this buyer, or null. */
  restore: async () => purchase,

  /** What the store believes. The server's tier is the one that counts. */
  status: async () => ({ tier: purchase?.tier ?? 'free' }),
};
