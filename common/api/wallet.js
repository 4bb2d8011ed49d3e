import { z } from 'zod';
import { amountText } from '../money.js';
import { MAX_TOP_UP_CENTS, MIN_TOP_UP_CENTS, TEST_CARD_LABELS } from '../wallet.js';
import { cents, id, instant, pageOf, pageQuery, person } from './fields.js';
import { receipt } from './meter.js';

const KEY_MESSAGE = 'Send an Idempotency-Key header of up to 200 characters.';

function amountFrom(leastCents) {
  const message = `Enter an amount of ${amountText(leastCents)}–${amountText(MAX_TOP_UP_CENTS)}.`;
  return z.int(message).min(leastCents, message).max(MAX_TOP_UP_CENTS, message);
}

export const wallet = z.object({
  revision: z.int().describe('Rises with each change, so a late copy can be dropped.'),
  balanceCents: cents,
  spendableCents: cents.describe('The balance less what a running session has reserved.'),
  freeMinutesLeft: z.int(),
  freeMinutesResetAt: instant,
});

const account = z.enum(['wallet', 'earnings']);

const transaction = z.object({
  id,
  account,
  type: z.enum(['topup', 'charge', 'earning', 'fee', 'payout', 'refund']),
  note: z.enum(['automatic', 'returned']).nullable(),
  amountCents: cents,
  counterpart: person.nullable(),
  sessionId: id.nullable(),
  receipt: receipt.nullable(),
  availableAt: instant.nullable().describe('On an earning: when its seven-day hold ends.'),
  createdAt: instant,
});

const rechargeRule = z.object({
  enabled: z.boolean(),
  thresholdCents: amountFrom(0),
  amountCents: amountFrom(MIN_TOP_UP_CENTS),
});

const autoRecharge = rechargeRule.extend({
  state: z.enum(['ready', 'running', 'failed']).describe('After a failure it waits to be saved.'),
});

const testCard = z.object({ behaviour: z.enum(Object.keys(TEST_CARD_LABELS)) });

export const walletApi = {
  getWallet: { method: 'get', path: '/wallet', summary: 'Balance and free minutes', reply: wallet },
  topUp: {
    method: 'post',
    path: '/wallet/topup',
    summary: 'Add money. A repeated key credits once.',
    headers: z.object({
      'idempotency-key': z.string(KEY_MESSAGE).min(1, KEY_MESSAGE).max(200, KEY_MESSAGE),
    }),
    body: z.object({ amountCents: amountFrom(MIN_TOP_UP_CENTS) }),
    reply: wallet,
  },
  listTransactions: {
    method: 'get',
    path: '/wallet/transactions',
    summary: 'Money in and out, newest first',
    query: pageQuery.extend({ account: account.optional() }),
    reply: pageOf(transaction),
  },
  getAutoRecharge: {
    method: 'get',
    path: '/wallet/auto-recharge',
    summary: 'The auto-recharge rule',
    reply: autoRecharge,
  },
  setAutoRecharge: {
    method: 'put',
    path: '/wallet/auto-recharge',
    summary: 'Save the auto-recharge rule',
    body: rechargeRule,
    reply: autoRecharge,
  },
  openPaymentMethodPage: {
    method: 'post',
    path: '/wallet/payment-method',
    summary: "The payment service's page for giving or changing a payment method",
    reply: z.object({ url: z.url() }),
  },
  getTestCard: {
    method: 'get',
    path: '/wallet/test-card',
    summary: 'With test money only: how payments answer',
    reply: testCard,
  },
  setTestCard: {
    method: 'put',
    path: '/wallet/test-card',
    summary: 'With test money only: make payments succeed, decline or time out',
    body: testCard,
    reply: testCard,
  },
};
