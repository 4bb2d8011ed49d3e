import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { createForwarder } from '../src/providers/forwarder/createForwarder.js';
import { createSplicer } from '../src/providers/forwarder/splicer.js';
import { connectRoomDevice, keepTrying } from './support/roomDevice.js';

const network = { announcedIp: '127.0.0.1', bindIp: '127.0.0.1' };
const up = new Set();
const devices = [];
const forwarder = createForwarder({
  network,
  onLinkUp: ({ linkId }) => up.add(linkId),
  onLinkDown: ({ linkId }) => up.delete(linkId),
  logger: { warn() {}, error() {} },
});

async function connect(roomId, linkId, prepare) {
  const device = await connectRoomDevice(
    2,
    (offer) => forwarder.connect({ roomId, linkId, offer }),
    prepare,
  );
  devices.push(device);
  await keepTrying(() => up.has(linkId));
  return device;
}

const lanes = (linkId, audioLane, videoLane = null) => ({ linkId, audioLane, videoLane });

async function route(roomId, routes) {
  forwarder.route(roomId, routes);
  // Commands run in order, so the route holds once the next one is answered.
  await forwarder.usage();
}

after(() => Promise.all([forwarder.stop(), ...devices.map((device) => device.close())]));

test('no process runs until a room needs one', async () => {
  forwarder.route('empty', []);
  assert.equal(await forwarder.usage(), null);
});

test('media reaches the others in its lane, and no other room', async () => {
  const [host, guest, stranger] = await Promise.all([
    connect('one', 'host'),
    connect('one', 'guest'),
    connect('two', 'stranger'),
  ]);
  await route('one', [lanes('host', 0, 0), lanes('guest', 2)]);
  await route('two', [lanes('stranger', 1)]);

  await keepTrying(
    () => guest.heard[0].packets > 20 && guest.seen[0].frames > 20 && host.heard[2].packets > 20,
    () => [host, guest].forEach((device) => [device.speak(), device.showFrame()]),
  );
  assert.equal(host.heard[0].packets, 0, 'nobody hears themselves');
  assert.ok(
    host.seen.every(({ packets }) => packets === 0),
    'a camera without a lane is dropped',
  );
  assert.ok([...stranger.heard, ...stranger.seen].every(({ packets }) => packets === 0));
});

test('video starts on a key frame for a late joiner, a new speaker and on request', async () => {
  const [first, second] = await Promise.all([connect('late', 'first'), connect('late', 'second')]);
  await route('late', [lanes('first', 0, 1), lanes('second', 1)]);
  const film = () => [first, second].forEach((device) => device.showFrame(2));
  await keepTrying(() => second.seen[1].frames > 3, film);

  const viewer = await connect('late', 'viewer');
  await route('late', [lanes('first', 0, 1), lanes('second', 1), lanes('viewer', 2, 2)]);
  const [, lane] = viewer.seen;
  await keepTrying(() => lane.frames > 3, film);
  assert.equal(lane.startedOnKeyFrame, true);

  await viewer.askForKeyFrame(1);
  await keepTrying(() => lane.keyFrames === 2, film);

  await route('late', [lanes('first', 0), lanes('second', 1, 1), lanes('viewer', 2, 2)]);
  await keepTrying(() => lane.keyFrames === 3 && first.seen[1].frames > 0, film);
});

test('it announces one address as a lite agent, and ignores the candidates it is given', async () => {
  let answer;
  const device = await connectRoomDevice(2, async (offer) => {
    const withBadCandidate = offer.replace(/a=candidate:.*/g, 'a=candidate:not a candidate');
    answer = await forwarder.connect({ roomId: 'lite', linkId: 'lite', offer: withBadCandidate });
    return answer;
  });
  devices.push(device);
  assert.match(answer, /^a=ice-lite/m);
  const addresses = [...answer.matchAll(/^a=candidate:(?:\S+ ){4}(\S+)/gm)].map(([, ip]) => ip);
  assert.deepEqual([...new Set(addresses)], ['127.0.0.1']);
});

test('a device that repeats its handshake, as a slow one does, still connects', async () => {
  function sendEverythingTwice({ iceTransports: [{ connection }] }) {
    const { send } = connection;
    connection.send = (data) => Promise.all([send(data), send(data)]);
  }
  const [slow, listener] = await Promise.all([
    connect('echoing', 'slow', sendEverythingTwice),
    connect('echoing', 'listener'),
  ]);
  await route('echoing', [lanes('slow', 0), lanes('listener', 1)]);
  await keepTrying(() => listener.heard[0].packets > 0, slow.speak);
});

test('an offer that is not for a room gets no answer, and harms nothing', async () => {
  const { pid } = await forwarder.usage();
  const audio = 'm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n';
  for (const offer of ['', 'hello', `v=0\r\n${audio}`, `v=0\r\n${audio.repeat(500)}`]) {
    assert.equal(await forwarder.connect({ roomId: 'bad', linkId: 'bad', offer }), null);
  }
  assert.equal((await forwarder.usage()).pid, pid);
});

test('its death takes every link down, and the next link starts another', async () => {
  await connect('doomed', 'doomed');
  const { pid } = await forwarder.usage();
  process.kill(pid, 'SIGKILL');
  await keepTrying(() => up.size === 0);

  await connect('doomed', 'again');
  assert.notEqual((await forwarder.usage()).pid, pid);
});

test('it exits when its parent is killed', async () => {
  const module = new URL('../src/providers/forwarder/createForwarder.js', import.meta.url);
  const script = `
    const { createForwarder } = await import(${JSON.stringify(module)});
    await createForwarder({ network: {} }).connect({ offer: '' });
    process.kill(process.pid, 'SIGKILL');`;
  const parent = spawn(process.execPath, ['--input-type=module', '-e', script]);
  // The forwarder shares the parent's stderr, so the pipe closes only when both have gone.
  parent.stderr.resume();
  const [, signal] = await once(parent, 'close', { signal: AbortSignal.timeout(20_000) });
  assert.equal(signal, 'SIGKILL');
});

test('spliced streams never reuse a number or take a step that breaks SRTP', () => {
  const stream = fc.record({
    start: fc.integer({ min: 0, max: 0xffff }),
    offsets: fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 1, maxLength: 60 }),
  });
  const property = fc.property(fc.array(stream, { maxLength: 8 }), (streams) => {
    const splicer = createSplicer(48_000);
    const sent = [];
    for (const { start, offsets } of streams) {
      splicer.cut();
      const placed = offsets.map((offset) =>
        splicer.place({ sequenceNumber: (start + offset) & 0xffff, timestamp: offset }, 0),
      );
      assert.equal(placed[0].sequenceNumber, Math.max(0, ...sent) + 1);
      sent.push(...placed.filter(Boolean).map(({ sequenceNumber }) => sequenceNumber));
    }
    assert.equal(new Set(sent).size, sent.length);
    sent.slice(1).forEach((number, index) => assert.ok(Math.abs(number - sent[index]) < 100));
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
