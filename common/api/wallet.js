import { z } from 'zod';
import { amountText } from '../money.js';
import { cents, id, instant, pageOf, pageQuery } from './fields.js';
import { receipt } from './meter.js';

export const MIN_TOP_UP_CENTS = 100;
export const MAX_TOP_UP_CENTS = 100_000;
const TOP_UP_MESSAGE = `Enter an amount of ${amountText(MIN_TOP_UP_CENTS)}–${amountText(MAX_TOP_UP_CENTS)}.`;
const KEY_MESSAGE = 'Send an Idempotency-Key header of up to 200 characters.';

export const topUpCents = z
  .int(TOP_UP_MESSAGE)
  .min(MIN_TOP_UP_CENTS, TOP_UP_MESSAGE)
  .max(MAX_TOP_UP_CENTS, TOP_UP_MESSAGE);

export const wallet = z.object({
  revision: z.int().describe('Rises with each change, so a late copy can be dropped.'),
  balanceCents: cents,
  spendableCents: cents.describe('The balance less what a running session has reserved.'),
  freeMinutesLeft: z.int(),
  freeMinutesResetAt: instant,
});

const transaction = z.object({
  id,
  type: z.enum(['topup', 'charge', 'earning', 'fee', 'payout', 'refund']),
  amountCents: cents,
  sessionId: id.nullable(),
  receipt: receipt.nullable(),
  createdAt: instant,
});

export const walletApi = {
  getWallet: { method: 'get', path: '/wallet', summary: 'Balance and free minutes', reply: wallet },
  topUp: {
    method: 'post',
    path: '/wallet/topup',
    summary: 'Add money. A repeated key credits once.',
    headers: z.object({
      'idempotency-key': z.string(KEY_MESSAGE).min(1, KEY_MESSAGE).max(200, KEY_MESSAGE),
    }),
    body: z.object({ amountCents: topUpCents }),
    reply: wallet,
  },
  listTransactions: {
    method: 'get',
    path: '/wallet/transactions',
    summary: 'Money in and out, newest first',
    query: pageQuery,
    reply: pageOf(transaction),
  },
};
