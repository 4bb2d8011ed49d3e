import { z } from 'zod';

export const requiredInProduction = ['PAYMENT_PROVIDER'];

export default {
  PAYMENT_PROVIDER: z.string().optional(),
  // Under the app's own 20 s, so that a member is told what is happening.
  PAYMENT_TIMEOUT_MS: z.coerce.number('Use a whole number.').int().min(1).default(15_000),
  PLATFORM_FUNDED_CAP_CENTS: z.coerce.number('Use a whole number.').int().min(0).default(50_000),
};
