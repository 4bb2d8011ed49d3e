import assert from 'node:assert/strict';
import { settings } from '../../config/settings.js';
import { newId } from '../../platform/defineModel.js';
import { askProvider } from './answers.js';
import { payments } from './index.js';

const EMAIL = 'contract-test@example.com';

function requestFor(userId, amountCents, more) {
  return { idempotencyKey: newId(), userId, amountCents, currency: settings.CURRENCY, ...more };
}

const chargeFor = (userId) => requestFor(userId, 500, { automatic: false });

const findOutcome = (operation, request) => askProvider('findOutcome', { ...request, operation });

/** Sends a request, repeats it and looks it up. All three must give one answer, of this status. */
async function assertRemembered(operation, request, status) {
  const first = await askProvider(operation, request);
  assert.equal(first.status, status, `the answer was ${first.status}, not ${status}`);
  assert.deepEqual(await askProvider(operation, request), first, 'a repeat gave another answer');
  assert.deepEqual(await findOutcome(operation, request), first, 'findOutcome gave another answer');
  return first;
}

const CLAUSES = [
  {
    name: 'A charge succeeds, and its key gives the same answer again',
    run: ({ payer }) => assertRemembered('charge', chargeFor(payer), 'succeeded'),
  },
  {
    name: 'Two keys make two charges',
    async run({ payer }) {
      const charge = () => askProvider('charge', { ...chargeFor(payer), automatic: true });
      assert.notDeepEqual(await charge(), await charge(), 'both gave the same answer');
    },
  },
  {
    name: 'One key sent five times at once makes one charge',
    async run({ payer }) {
      const request = chargeFor(payer);
      const sent = Array.from({ length: 5 }, () => askProvider('charge', request));
      // A service may turn a request away while its twin is running.
      const answers = (await Promise.allSettled(sent)).flatMap(({ value }) => value ?? []);
      const known = await findOutcome('charge', request);
      assert.equal(known?.status, 'succeeded', 'findOutcome does not know the charge');
      for (const answer of answers) assert.deepEqual(answer, known, 'the answers differ');
    },
  },
  {
    name: 'A key that was never sent has no outcome',
    run: async ({ payer }) =>
      assert.equal(await findOutcome('charge', chargeFor(payer)), null, 'it was not null'),
  },
  {
    name: 'A decline is an answer, not an error',
    skipWhen: ({ decliningPayer }) => !decliningPayer && 'give --declining-payer',
    run: ({ decliningPayer }) => assertRemembered('charge', chargeFor(decliningPayer), 'declined'),
  },
  {
    name: 'Part of a charge is refunded, once',
    async run({ payer }) {
      const { reference: chargeReference } = await askProvider('charge', chargeFor(payer));
      await assertRemembered('refund', requestFor(payer, 200, { chargeReference }), 'succeeded');
    },
  },
  {
    name: 'A payout is made, once',
    skipWhen: ({ account }) => !account && 'give --account',
    run: ({ payer, account: accountId }) =>
      assertRemembered('payout', requestFor(payer, 100, { accountId }), 'succeeded'),
  },
  {
    name: 'A member gets one connected account',
    async run() {
      const userId = newId();
      const request = { idempotencyKey: `payout-account:${userId}`, userId, email: EMAIL };
      const create = async () =>
        (await askProvider('createConnectedAccount', { ...request, country: 'US' })).accountId;
      assert.equal(await create(), await create(), 'a repeat made a second account');
    },
  },
  {
    name: 'There is a page for giving a payment method',
    run({ payer: userId }) {
      const returnUrl = `${settings.PUBLIC_URL ?? 'http://localhost'}/wallet`;
      return askProvider('createPaymentMethodPage', { userId, email: EMAIL, returnUrl });
    },
  },
  {
    name: 'A made-up receipt buys no plan',
    skipWhen: () => !payments().verifyPlanPurchase && 'the module sells no plans',
    async run({ payer: userId }) {
      const purchase = await askProvider('verifyPlanPurchase', { userId, receipt: newId() });
      assert.equal(purchase, null, 'it was accepted');
    },
  },
];

/** Runs docs/payment-provider.md against the loaded provider: `{ name, problem?, skipped? }` each. */
export async function* checkContract(options) {
  for (const { name, skipWhen, run } of CLAUSES) {
    const skipped = skipWhen?.(options);
    if (skipped) yield { name, skipped };
    else {
      yield run(options).then(
        () => ({ name }),
        (error) => ({ name, problem: String(error.message ?? error).split('\n\n')[0] }),
      );
    }
  }
}
