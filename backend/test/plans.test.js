import assert from 'node:assert/strict';
import { after, afterEach, before, describe, mock, test } from 'node:test';
import { testProvider } from '../src/providers/payments/testProvider.js';
import { attendeeLimitOf } from '../src/services/plans/plans.js';
import { startTestServer } from './support/testServer.js';
import { restoreMocksAndAudit } from './support/wallet.js';

let server;
before(async () => {
  server = await startTestServer({ startAt: '2027-03-02T10:00Z', env: { LOG_LEVEL: 'silent' } });
});
after(() => server.stop());
afterEach(restoreMocksAndAudit);

describe('plans', () => {
  const choose = (member, tier, receipt = `test_plan_${tier}`) =>
    member.put('/me/plan', { tier, receipt });

  test('an upgrade applies now, and a downgrade at renewal', async () => {
    const host = await server.member();
    const limits = [await attendeeLimitOf(host.id)];
    for (const tier of ['starter', 'pro', 'premium']) {
      limits.push((await choose(host, tier).expect(200)).body.attendeeLimit);
    }
    assert.deepEqual(limits, [2, 5, 10, 20]);

    for (const [tier, limitBefore, limitAfter] of [
      ['starter', 20, 5],
      ['starter', 5, 5],
      ['free', 5, 2],
    ]) {
      const { renewsAt } = (await choose(host, tier).expect(200)).body;
      await server.clock.advanceTo(Date.parse(renewsAt) - 1000);
      assert.equal(await attendeeLimitOf(host.id), limitBefore);
      await server.clock.advance(1);
      assert.equal(await attendeeLimitOf(host.id), limitAfter);
    }
  });

  test("the store's word decides, and one purchase serves one account", async () => {
    const [host, other] = [await server.member(), await server.member()];
    await host.put('/me/plan', { tier: 'pro' }).expect(400);
    await choose(host, 'premium', 'test_plan_starter').expect(402);
    const purchase = {
      purchaseId: 'one',
      tier: 'pro',
      expiresAt: new Date(+server.clock.now() + 1000),
    };
    const verify = mock.method(testProvider, 'verifyPlanPurchase', async () => purchase);
    await choose(host, 'pro').expect(200);
    await choose(other, 'pro').expect(409);

    verify.mock.mockImplementationOnce(() => Promise.reject(new Error('The store is down.')));
    await server.clock.advance(1);
    assert.equal(await attendeeLimitOf(host.id), 10);
    await server.clock.advance(3600);
    assert.equal(await attendeeLimitOf(host.id), 2);
  });
});
