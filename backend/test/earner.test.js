import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import supertest from 'supertest';
import { newId } from '../src/platform/defineModel.js';
import { openMeter, settleMeter } from '../src/services/metering/meter.js';
import { startTestServer } from './support/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const PROFILE = { rateCents: 250, headline: 'Contract lawyer', industries: ['legal'] };
const switchOn = (member) => member.put('/me/earner/availability', { available: true });
const refusalOf = async (request) => (await request.expect(403)).body.error;

test('earning needs a whitelisted country, then a payout account, then a profile', async () => {
  const member = await server.member();
  assert.equal((await refusalOf(switchOn(member))).code, 'country_missing');

  await member.patch('/me/earner', { country: ' aq ' }).expect(200);
  assert.match((await refusalOf(switchOn(member))).message, /not available in Antarctica/);
  await member.post('/me/earner/payout-account').expect(403);

  await member.patch('/me/earner', { country: 'US' }).expect(200);
  assert.equal((await refusalOf(switchOn(member))).code, 'payout_account_missing');
  await member.post('/me/earner/payout-account').expect(200);
  assert.equal((await refusalOf(switchOn(member))).code, 'profile_incomplete');

  await member.patch('/me/earner', PROFILE).expect(200);
  const { body } = await switchOn(member).expect(200);
  assert.deepEqual([body.available, body.listed, body.obstacle], [true, true, null]);

  const moved = await member.patch('/me/earner', { country: 'AQ' }).expect(200);
  assert.equal(moved.body.listed, false);
});

test('a banned term or a bad rate saves nothing', async () => {
  const earner = await server.earner();
  const changes = { rateCents: 300, bio: 'Pay on VENMO.', skills: ['Cash  App'] };
  const { body } = await earner.patch('/me/earner', changes).expect(400);
  assert.deepEqual(Object.keys(body.error.fields), ['bio', 'skills']);
  await earner.patch('/me', { displayName: 'Venmo Vic' }).expect(400);

  for (const rateCents of [10, 10_001, 99.5, '200']) {
    const reply = await earner.patch('/me/earner', { rateCents }).expect(400);
    assert.match(reply.body.error.fields.rateCents, /0\.25–100/);
  }
  assert.equal((await earner.get('/me/earner')).body.rateCents, 200);
});

test('a photo is resized and loses its location; the one before it is removed', async () => {
  const earner = await server.earner();
  const upload = (bytes) => earner.put('/me/photo').attach('photo', bytes, 'me.jpg');
  const original = await sharp({
    create: { width: 1600, height: 900, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);

  const { photoUrl } = (await upload(original).expect(200)).body;
  const served = await supertest(server.url).get(photoUrl).expect(200);
  const { width, height, exif } = await sharp(served.body).metadata();
  assert.deepEqual([width, height, exif], [512, 512, undefined]);

  await upload(
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ).expect(400);
  await upload(Buffer.alloc(16 * 2 ** 20)).expect(413);
  assert.equal((await earner.get('/me/earner')).body.photoUrl, photoUrl);
  await upload(original).expect(200);
  await supertest(server.url).get(photoUrl).expect(404);
});

async function finishedCall(payer, expert) {
  const sessionId = newId();
  await openMeter({
    kind: 'call',
    sessionId,
    payerId: payer.id,
    payeeId: expert.id,
    rateCents: 200,
  });
  await settleMeter(sessionId);
  return sessionId;
}

test('only the payer reviews, once, within 14 days', async () => {
  const [payer, expert] = [await server.member(), await server.earner()];
  const [sessionId, lateId] = [
    await finishedCall(payer, expert),
    await finishedCall(payer, expert),
  ];
  await expert.post('/reviews', { sessionId, stars: 5 }).expect(404);

  await server.clock.advance(14 * 86_400);
  const review = () => payer.post('/reviews', { sessionId, stars: 4 });
  const replies = await Promise.all([review(), review(), review()]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  await payer.get(`/sessions/${sessionId}/review`).expect({ open: false, stars: 4 });

  await server.clock.advance(1);
  const late = await payer.post('/reviews', { sessionId: lateId, stars: 1 }).expect(409);
  assert.equal(late.body.error.code, 'review_closed');
});

test("a rating counts each reviewer's latest review", async () => {
  const expert = await server.earner();
  const [ann, bo] = [await server.member({ displayName: 'Ann' }), await server.member()];
  const reviews = [
    [ann, 1],
    [bo, 4],
    [ann, 5],
  ];
  for (const [author, stars] of reviews) {
    const sessionId = await finishedCall(author, expert);
    await author.post('/reviews', { sessionId, stars }).expect(200);
  }
  const { avgRating, reviewCount } = (await expert.get('/me/earner')).body;
  assert.deepEqual([avgRating, reviewCount], [4.5, 2]);

  const path = `/experts/${expert.id}/reviews`;
  const { body: first } = await bo.get(path, { limit: 1 });
  const { body: second } = await bo.get(path, { limit: 1, cursor: first.nextCursor });
  assert.deepEqual([first.items[0].author.displayName, first.items[0].stars], ['Ann', 5]);
  assert.deepEqual([second.items[0].stars, second.nextCursor], [4, null]);
});
