import { z } from 'zod';
import { TIERS } from '../plans.js';
import { instant, keyword } from './fields.js';

const plan = z.object({
  tier: z.enum(TIERS),
  attendeeLimit: z.int(),
  renewsAt: instant.nullable(),
  nextTier: z.enum(TIERS).describe('The tier after renewal; lower when a downgrade is waiting.'),
  onSale: z.boolean().describe('False when the server has no way to check a purchase.'),
});

export const plansApi = {
  getPlan: { method: 'get', path: '/me/plan', summary: 'Your host plan', reply: plan },
  changePlan: {
    method: 'put',
    path: '/me/plan',
    summary: 'Upgrade now, or downgrade at renewal',
    body: z.object({
      tier: keyword(TIERS, `Choose from: ${TIERS.join(', ')}.`),
      receipt: z.string().min(1).max(32_000).optional().describe("The store's proof of purchase."),
    }),
    reply: plan,
  },
};
