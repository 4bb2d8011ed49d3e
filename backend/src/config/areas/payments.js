import { z } from 'zod';

export const requiredInProduction = ['PAYMENT_PROVIDER'];

export default { PAYMENT_PROVIDER: z.string().optional() };
