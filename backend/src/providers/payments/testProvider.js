import { addMonths } from 'date-fns/addMonths';
import { testReceiptFor, TIERS } from '#common/plans.js';
import { TestCard, TestPayment } from '../../models/TestPayment.js';
import { clock } from '../../platform/clock.js';

export const findTestBehaviour = async (userId) =>
  (await TestCard.findById(userId).lean())?.behaviour ?? 'approves';

export const setTestBehaviour = (userId, behaviour) =>
  TestCard.updateOne({ _id: userId }, { behaviour }, { upsert: true });

const toOutcome = ({ _id, status }) =>
  status === 'succeeded' ? { status, reference: `test_${_id}` } : { status };

const moveMoney =
  (operation) =>
  async ({ idempotencyKey, userId, amountCents }) => {
    const behaviour = await findTestBehaviour(userId);
    const status = behaviour === 'declines' ? 'declined' : 'succeeded';
    const record = await TestPayment.findByIdAndUpdate(
      idempotencyKey,
      { $setOnInsert: { userId, operation, amountCents, status } },
      { upsert: true, returnDocument: 'after', lean: true },
    );
    // The worst kind of timeout: the money has moved and the answer is lost.
    if (behaviour === 'timesOut') throw new Error('The test card timed out.');
    return toOutcome(record);
  };

/**
 * A stand-in for a payment service, used in local mode. No money moves. It keeps its own books,
 * outside our transactions, so that every process and restart sees the same service.
 */
export const testProvider = {
  charge: moveMoney('charge'),
  refund: moveMoney('refund'),
  payout: moveMoney('payout'),

  async findOutcome({ idempotencyKey }) {
    const record = await TestPayment.findById(idempotencyKey).lean();
    return record && toOutcome(record);
  },

  createConnectedAccount: async ({ userId }) => ({ accountId: `test_account_${userId}` }),

  // There is no card to give, so this page leads straight back.
  createPaymentMethodPage: async ({ returnUrl }) => ({ url: returnUrl }),

  async verifyPlanPurchase({ userId, receipt }) {
    const tier = TIERS.find((each) => testReceiptFor(each) === receipt);
    if (!tier || (await findTestBehaviour(userId)) === 'declines') return null;
    return { purchaseId: `test_purchase_${userId}`, tier, expiresAt: addMonths(clock.now(), 1) };
  },
};
