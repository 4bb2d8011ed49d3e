import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, describe, mock, test } from 'node:test';
import fc from 'fast-check';
import { WALLET_EVENTS } from '#common/events/wallet.js';
import { settings } from '../src/config/settings.js';
import { EarningsAccount } from '../src/models/EarningsAccount.js';
import { ExpertProfile } from '../src/models/ExpertProfile.js';
import { Payment } from '../src/models/Payment.js';
import { TestPayment } from '../src/models/TestPayment.js';
import { testProvider } from '../src/providers/payments/testProvider.js';
import { chargeOneMinute } from '../src/services/metering/meter.js';
import { attendeeLimitOf } from '../src/services/plans/plans.js';
import { auditLedger } from '../src/services/wallet/audit.js';
import { postEntry } from '../src/services/wallet/ledger.js';
import { mondayAfter, mondayOf, WEEK } from '../src/services/wallet/payoutWeeks.js';
import { connectCall } from './support/calls.js';
import { eventually } from './support/eventually.js';
import { billSession } from './support/sessions.js';
import { startTestServer } from './support/testServer.js';

const DAY = 24 * 3600;

let server;
before(async () => {
  server = await startTestServer({ startAt: '2027-03-02T10:00Z', env: { LOG_LEVEL: 'silent' } });
});
after(() => server.stop());
afterEach(async () => {
  mock.restoreAll();
  assert.deepEqual(await auditLedger(), []);
});

const read = async (account, path, query) => (await account.get(path, query).expect(200)).body;
const balanceOf = async (account) => (await read(account, '/wallet')).balanceCents;
const setCard = (account, behaviour) => account.put('/wallet/test-card', { behaviour }).expect(200);
const topUp = (account, amountCents, key = randomUUID()) =>
  account.post('/wallet/topup', { amountCents }).set('Idempotency-Key', key);

/** The amounts that the provider itself has on its books. */
const sentToProvider = async ({ id: userId }, operation) =>
  (await TestPayment.find({ userId, operation }).sort('_id').lean()).map((p) => p.amountCents);

describe('top-ups', () => {
  test('the same one, twice or ten times at once, credits once', async () => {
    const member = await server.member();
    await Promise.all(Array.from({ length: 10 }, () => topUp(member, 2500, 'k').expect(200)));
    assert.equal((await topUp(member, 2500, 'k').expect(200)).body.balanceCents, 2500);
    assert.equal((await topUp(member, 2600, 'k').expect(409)).body.error.code, 'key_reused');
    assert.deepEqual(await sentToProvider(member, 'charge'), [2500]);
    assert.equal((await topUp(await server.member(), 100, 'k')).body.balanceCents, 100);
  });

  test('a bad amount, a missing key or a decline adds nothing', async () => {
    const member = await server.member();
    for (const amount of [99, 100_001, 10.5, -500, '500', null]) {
      await topUp(member, amount).expect(400);
    }
    await member.post('/wallet/topup', { amountCents: 500 }).expect(400);
    await setCard(member, 'declines');
    await topUp(member, 500, 'k').expect(402);
    await setCard(member, 'approves');
    await topUp(member, 500, 'k').expect(402);
    assert.equal(await balanceOf(member), 0);
  });

  test('a lost answer is looked up after a restart, and not charged again', async () => {
    const member = await server.member();
    await setCard(member, 'timesOut');
    assert.equal((await topUp(member, 700).expect(503)).body.error.code, 'payment_pending');
    assert.equal(await balanceOf(member), 0);
    const charge = mock.method(testProvider, 'charge');
    await server.restart();
    await server.clock.advance(5);
    assert.deepEqual([await balanceOf(member), charge.mock.callCount()], [700, 0]);
  });

  test('a crash between the answer and our write is reconciled', async () => {
    const member = await server.member();
    const { charge } = testProvider;
    mock.method(testProvider, 'charge', (request) => {
      mock.method(Payment, 'findOneAndUpdate', () => assert.fail('crash'), { times: 1 });
      return charge(request);
    });
    await topUp(member, 900).expect(500);
    await server.clock.advance(60);
    assert.deepEqual(
      [await balanceOf(member), await sentToProvider(member, 'charge')],
      [900, [900]],
    );
  });

  test('a request that hung before reaching the provider is sent again', async (t) => {
    const member = await server.member();
    const { PAYMENT_TIMEOUT_MS } = settings;
    t.after(() => Object.assign(settings, { PAYMENT_TIMEOUT_MS }));
    settings.PAYMENT_TIMEOUT_MS = 10;
    mock.method(testProvider, 'charge', () => new Promise(() => {}), { times: 1 });
    await topUp(member, 300, 'k').expect(503);
    Object.assign(settings, { PAYMENT_TIMEOUT_MS });
    assert.equal((await topUp(member, 300, 'k').expect(200)).body.balanceCents, 300);
  });

  test('transactions page newest first, and a charge carries its arithmetic', async () => {
    const [member, expert] = [await server.member({ freeMinutes: 1 }), await server.earner()];
    await topUp(member, 1000);
    await billSession(server, member, expert, { seconds: 190 });
    const first = await read(member, '/wallet/transactions', { limit: 1 });
    const [{ amountCents, receipt, counterpart }] = first.items;
    assert.deepEqual([amountCents, receipt.freeMinutesUsed, counterpart.id], [-400, 1, expert.id]);
    const rest = await read(member, '/wallet/transactions', { cursor: first.nextCursor });
    assert.deepEqual([rest.items.map(({ type }) => type), rest.nextCursor], [['topup'], null]);
    assert.deepEqual((await read(expert, '/wallet/transactions', { account: 'wallet' })).items, []);
  });
});

describe('auto-recharge', () => {
  async function recharging(balanceCents, rule) {
    const member = await server.member({ balanceCents, freeMinutes: 0 });
    const body = { enabled: true, thresholdCents: 0, amountCents: 1000, ...rule };
    await member.put('/wallet/auto-recharge', body).expect(200);
    return member;
  }

  test('it comes at two minutes left and keeps a call going', async () => {
    const member = await recharging(600);
    const call = await connectCall(member, await server.earner());
    await server.clock.advance(119);
    assert.deepEqual(await sentToProvider(member, 'charge'), []);
    await server.clock.advance(1);
    const { payload } = await call.callerSocket.next(WALLET_EVENTS.recharged);
    assert.deepEqual(payload, { amountCents: 1000, succeeded: true });
    await server.clock.advance(190);
    const { reason, receipt } = await call.end();
    assert.deepEqual([reason, receipt.chargeCents], ['hung_up', 1000]);
    assert.equal(await balanceOf(member), 600);
  });

  test('a failed one is told, is not repeated, and lets the call end with its funds', async () => {
    const member = await recharging(500);
    await setCard(member, 'declines');
    const call = await connectCall(member, await server.earner());
    await server.clock.advance(200);
    assert.equal((await call.callerSocket.next(WALLET_EVENTS.recharged)).payload.succeeded, false);
    const { reason, receipt } = await call.end();
    assert.deepEqual([reason, receipt.seconds, receipt.chargeCents], ['out_of_funds', 180, 400]);
    assert.deepEqual(await sentToProvider(member, 'charge'), [1000]);
    assert.equal((await read(member, '/wallet/auto-recharge')).state, 'failed');

    await setCard(member, 'approves');
    await topUp(member, 100).expect(200);
    assert.equal((await read(member, '/wallet/auto-recharge')).state, 'ready');
  });

  test('chat under the threshold starts one, however many windows open meanwhile', async () => {
    const [member, expert] = [
      await recharging(2000, { thresholdCents: 1900 }),
      await server.earner(),
    ];
    await setCard(member, 'timesOut');
    const terms = { kind: 'chat', payerId: member.id, payeeId: expert.id, rateCents: 200 };
    await Promise.all([1, 2, 3].map(() => chargeOneMinute({ ...terms, sessionId: randomUUID() })));
    await server.clock.advance(0);
    assert.equal((await read(member, '/wallet/auto-recharge')).state, 'running');
    await server.clock.advance(5);
    assert.deepEqual(
      [await balanceOf(member), await sentToProvider(member, 'charge')],
      [2400, [1000]],
    );
  });

  test('an amount too small for two minutes is multiplied, in one charge', async () => {
    const member = await recharging(3000);
    await billSession(server, member, await server.earner(), { seconds: 61, rateCents: 2500 });
    await server.clock.advance(0);
    assert.deepEqual(await sentToProvider(member, 'charge'), [5000]);
  });

  test('free minutes and a rule that is off charge nothing', async () => {
    const [off, free] = [await recharging(200, { enabled: false }), await server.member()];
    await free.put('/wallet/auto-recharge', { enabled: true, thresholdCents: 0, amountCents: 500 });
    for (const member of [off, free]) {
      await billSession(server, member, await server.earner(), { seconds: 90 });
      assert.equal(await Payment.countDocuments({ userId: member.id }), 0);
    }
  });
});

describe('earnings and payouts', () => {
  const figures = async (expert) => {
    const { pendingCents, availableCents } = await read(expert, '/earnings');
    return [pendingCents, availableCents];
  };
  const toNextRun = () => server.clock.advanceTo(mondayAfter(server.clock.now()));

  async function earn(expert, cents) {
    const rateCents = cents / 0.8;
    const payer = await server.member({ balanceCents: rateCents });
    await billSession(server, payer, expert, { kind: 'work', seconds: 60, rateCents });
    return expert;
  }

  test('a week runs from Monday 00:00 UTC', () => {
    const times = fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true });
    const holds = (time) => {
      const monday = mondayOf(time);
      return /^Mon.* 00:00:00/.test(monday.toUTCString()) && monday <= time && time - monday < WEEK;
    };
    fc.assert(fc.property(times, holds), { seed: 4 });
  });

  test('earnings wait seven days, and are paid on a Monday from 25.00', async () => {
    const expert = await earn(await server.earner(), 2400);
    await server.clock.advance(7 * DAY - 1);
    assert.deepEqual(await figures(expert), [2400, 0]);
    await server.clock.advance(1);
    assert.deepEqual(await figures(expert), [0, 2400]);
    await toNextRun();
    assert.deepEqual(await sentToProvider(expert, 'payout'), []);

    await earn(expert, 100);
    await toNextRun();
    assert.deepEqual(await figures(expert), [100, 2400]);
    await toNextRun();
    assert.deepEqual(
      [await figures(expert), await sentToProvider(expert, 'payout')],
      [[0, 0], [2500]],
    );
    assert.equal(await balanceOf(expert), 0);
  });

  test('two processes that run the payout together pay once', async () => {
    // More earners than one batch of a cursor holds.
    const ids = Array.from({ length: 110 }, () => randomUUID());
    await ExpertProfile.insertMany(ids.map((_id) => ({ _id, payoutAccountId: _id })));
    const availableAt = new Date(+server.clock.now() + WEEK);
    const earning = { account: 'earnings', type: 'earning', availableAt };
    const rows = ids.map((userId) => ({ ...earning, userId, amountCents: 4000 }));
    const source = { account: 'promotions', type: 'charge', amountCents: -4000 * ids.length };
    await postEntry({ key: 'many earners', rows: [...rows, source] });

    const peer = await server.spawnPeer();
    await Promise.all([peer.advance(14 * DAY), server.clock.advance(14 * DAY)]);
    await peer.kill();
    await server.clock.advance(60);
    const paid = await TestPayment.find({ userId: { $in: ids } }).lean();
    assert.deepEqual(
      paid.map(({ userId, amountCents }) => [userId, amountCents]).sort(),
      ids.map((userId) => [userId, 4000]).sort(),
    );
  });

  test('runs missed while the server was down happen after it starts', async () => {
    const expert = await earn(await server.earner(), 3000);
    await server.restart(() => server.clock.jump(24 * DAY));
    await eventually(async () => assert.deepEqual(await sentToProvider(expert, 'payout'), [3000]));
  });

  test('a failed payout returns to available, and goes out with the next run', async () => {
    const expert = await earn(await server.earner(), 3000);
    await setCard(expert, 'declines');
    await server.clock.advance(14 * DAY);
    assert.deepEqual(await figures(expert), [0, 3000]);
    await setCard(expert, 'approves');
    await toNextRun();
    const { items } = await read(expert, '/earnings/payouts');
    assert.deepEqual(
      items.map(({ state }) => state),
      ['succeeded', 'declined'],
    );
    assert.deepEqual(await figures(expert), [0, 0]);
  });

  test('free minutes pay out up to the cap of the month they were used in', async (t) => {
    await server.clock.advanceTo('2027-08-30T00:00Z');
    const expert = await server.earner({ rateCents: 10_000 });
    const useFreeMinutes = async (minutes) =>
      billSession(server, await server.member(), expert, { seconds: (minutes + 1) * 60 });
    await useFreeMinutes(10);
    await earn(expert, 800);
    await server.clock.advanceTo('2027-09-01T00:00Z');
    await useFreeMinutes(1);
    await server.clock.advance(14 * DAY);
    assert.deepEqual(await sentToProvider(expert, 'payout'), [50_000 + 800 + 8000]);

    t.after(() => (settings.PLATFORM_FUNDED_CAP_CENTS = 50_000));
    settings.PLATFORM_FUNDED_CAP_CENTS = 100;
    await earn(expert, 400);
    await server.clock.advance(7 * DAY);
    assert.deepEqual(await figures(expert), [30_000, 400], 'a lower cap takes nothing back');
    assert.equal((await read(expert, '/earnings')).heldCents, 30_000);

    const uncarried = await EarningsAccount.updateOne(
      { _id: expert.id },
      { $unset: { carried: 1 } },
    );
    assert.equal(uncarried.modifiedCount, 1);
    assert.deepEqual(await figures(expert), [30_000, 400], 'the rows alone give the same');
  });

  test('insights count minutes by week, the rating and the share of calls answered', async () => {
    const expert = await server.earner({ callsRung: 8, callsAnswered: 6, avgRating: 4.5 });
    const member = await server.member();
    await toNextRun();
    await billSession(server, member, expert, { seconds: 300 });
    await server.clock.advance(14 * DAY);
    for (const seconds of [90, 30]) await billSession(server, member, expert, { seconds });
    const { weeks, acceptanceRate, avgRating } = await read(expert, '/earnings/insights');
    assert.deepEqual(
      weeks.map(({ minutes }) => minutes),
      [0, 0, 0, 0, 0, 5, 0, 2],
    );
    assert.deepEqual([acceptanceRate, avgRating], [0.75, 4.5]);
    assert.equal((await read(member, '/earnings/insights')).acceptanceRate, null);
  });
});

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
