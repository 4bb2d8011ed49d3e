import { isUpgrade, PLANS } from '#common/plans.js';
import { Plan } from '../../models/Plan.js';
import { clock, HOUR } from '../../platform/clock.js';
import { conflict, invalid, isDuplicateKey, Refusal } from '../../platform/errors.js';
import { payments } from '../../providers/payments/index.js';
import { askProviderOrRefuse } from '../wallet/paymentMethods.js';

const FREE = { tier: 'free', nextTier: 'free', renewsAt: null };

const findPlan = async (userId) => (await Plan.findById(userId).lean()) ?? FREE;

const isOnSale = () => Boolean(payments().verifyPlanPurchase);

/** How many attendees this member's plan seats in a room. */
export const attendeeLimitOf = async (userId) => PLANS[(await findPlan(userId)).tier].attendeeLimit;

export async function describePlan(userId) {
  const { tier, nextTier, renewsAt } = await findPlan(userId);
  return { tier, nextTier, renewsAt, attendeeLimit: PLANS[tier].attendeeLimit, onSale: isOnSale() };
}

/** The plan that the store says a receipt pays for right now, or null. */
async function verifyReceipt(userId, receipt) {
  if (!receipt || !isOnSale()) return null;
  const purchase = await askProviderOrRefuse('verifyPlanPurchase', { userId, receipt });
  if (!purchase || purchase.expiresAt <= clock.now()) return null;
  const { purchaseId, tier, expiresAt: renewsAt } = purchase;
  return { purchaseId, tier, nextTier: tier, renewsAt, receipt };
}

async function upgrade(userId, { tier, receipt }) {
  const plan = await verifyReceipt(userId, receipt);
  if (plan?.tier !== tier) {
    const message = 'The store did not confirm this purchase, so your plan has not changed.';
    throw new Refusal(402, 'purchase_not_confirmed', message);
  }
  await Plan.updateOne({ _id: userId }, plan, { upsert: true }).catch((error) => {
    if (!isDuplicateKey(error)) throw error;
    throw conflict('purchase_in_use', 'That purchase belongs to another account.');
  });
}

/** An upgrade applies now. Any other choice only says what to ask the store for at renewal. */
export async function choosePlan(userId, { tier, receipt }) {
  if (tier !== 'free' && !receipt) throw invalid({ receipt: "Send the store's receipt." });
  if (isUpgrade((await findPlan(userId)).tier, tier)) await upgrade(userId, { tier, receipt });
  else {
    const next = { nextTier: tier, receipt: tier === 'free' ? null : receipt };
    await Plan.updateOne({ _id: userId }, next);
  }
  return describePlan(userId);
}

export async function renewPlan({ _id, renewsAt, receipt }) {
  // If the store does not answer, the member keeps the plan and it is asked again in an hour.
  const claimed = { _id, receipt, renewsAt: clock.after(HOUR) };
  const { modifiedCount } = await Plan.updateOne({ ...claimed, renewsAt }, claimed);
  if (modifiedCount === 0) return;
  const renewed = await verifyReceipt(_id, receipt);
  await (renewed ? Plan.updateOne(claimed, renewed) : Plan.deleteOne(claimed));
}
