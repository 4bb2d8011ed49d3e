import pTimeout from 'p-timeout';
import { z } from 'zod';
import { TIERS } from '#common/plans.js';
import { settings } from '../../config/settings.js';
import { payments } from './index.js';

const outcome = z.discriminatedUnion('status', [
  z.object({ status: z.literal('succeeded'), reference: z.string().min(1) }),
  z.object({ status: z.literal('declined'), reason: z.string().optional() }),
]);

const webAddress = z.url({ protocol: /^https?$/ });

const ANSWERS = {
  charge: outcome,
  refund: outcome,
  payout: outcome,
  findOutcome: outcome.nullable(),
  createConnectedAccount: z.object({
    accountId: z.string().min(1),
    onboardingUrl: webAddress.optional(),
  }),
  createPaymentMethodPage: z.object({ url: webAddress }),
  verifyPlanPurchase: z
    .object({ purchaseId: z.string().min(1), tier: z.enum(TIERS), expiresAt: z.coerce.date() })
    .nullable(),
};

/** Calls the provider. Throws unless it answers in time and in the documented shape. */
export async function askProvider(method, request) {
  const answer = await pTimeout(Promise.resolve(payments()[method](request)), {
    milliseconds: settings.PAYMENT_TIMEOUT_MS,
    message: `${method} did not answer within PAYMENT_TIMEOUT_MS.`,
  });
  const { data, error } = ANSWERS[method].safeParse(answer);
  if (error) throw new Error(`${method} gave an undocumented answer: ${z.prettifyError(error)}`);
  return data;
}
