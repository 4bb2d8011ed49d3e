import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { batched } from '../src/platform/batched.js';
import { handleDue } from '../src/platform/deadlines.js';
import { defineModel, newId } from '../src/platform/defineModel.js';
import { log } from '../src/platform/log.js';
import {
  inTransaction,
  queueInsert,
  queueRemoval,
  queueReplace,
  readById,
  readByIds,
} from '../src/platform/transaction.js';
import { openTestBackend } from './support/testBackend.js';

const Tally = defineModel('Tally', { count: Number, dueAt: Date });

let backend;
before(async () => (backend = await openTestBackend()));
after(() => backend.stop());

const store = async (fields) => (await Tally.create({ count: 0, ...fields }))._id;
const countOf = async (id) => (await readById(Tally, id))?.count;

const raise = (id) =>
  inTransaction(async () => queueReplace(Tally, { _id: id, count: (await countOf(id)) + 1 }));

test('every kind of query sees the writes queued before it', async () => {
  const queries = [
    async (_id) => (await Tally.findById(_id)).count,
    (_id) => Tally.countDocuments({ _id, count: 1 }),
    async (_id) => (await Tally.distinct('count', { _id }))[0],
    async (_id) => (await Tally.aggregate([{ $match: { _id } }]))[0].count,
    async (_id) => (await Tally.deleteMany({ _id, count: 1 })).deletedCount,
  ];
  for (const query of queries) {
    const id = await store();
    assert.equal(await inTransaction(() => raise(id).then(() => query(id))), 1, String(query));
  }
});

test('a read by id sees every kind of write before it', async () => {
  const $inc = { count: 10 };
  const writes = [
    (_id) => Tally.updateOne({ _id }, { $inc }),
    (_id) => Tally.findByIdAndUpdate(_id, { $inc }),
    (_id) => Tally.replaceOne({ _id }, { count: 11 }),
    (_id) => Tally.bulkWrite([{ updateOne: { filter: { _id }, update: { $inc } } }]),
    (_id) => Tally.hydrate({ _id, count: 1 }).set('count', 11).save(),
    async (_id) => {
      queueRemoval(Tally, _id);
      assert.equal(await readById(Tally, _id), null);
      await Tally.insertMany([{ _id, count: 11 }]);
    },
  ];
  for (const write of writes) {
    const id = await store();
    await inTransaction(async () => {
      await raise(id);
      await write(id);
      await raise(id);
    });
    assert.equal(await countOf(id), 12, String(write));
  }
});

test('changing a copy changes nothing until it is queued', async () => {
  const id = await store();
  await inTransaction(async () => {
    const tally = await readById(Tally, id);
    queueReplace(Tally, tally);
    tally.count = 5;
    (await readById(Tally, id)).count = 6;
    assert.equal(await countOf(id), 0);
  });
  assert.equal(await countOf(id), 0);
});

test('queued writes that conflict are made again, and none is lost', async () => {
  const id = await store();
  await Promise.all(Array.from({ length: 12 }, () => raise(id)));
  assert.equal(await countOf(id), 12);
});

test('one refused write undoes the others', async () => {
  const [id, taken] = [await store(), await store()];
  const work = () => raise(id).then(() => queueInsert(Tally, { _id: taken }));
  await assert.rejects(inTransaction(work));
  assert.equal(await countOf(id), 0);
});

test('deadlines that share a transaction each act once, and one that fails holds back no other', async (t) => {
  const logged = t.mock.method(log, 'error', () => {});
  const dueAt = backend.clock.now();
  const ids = await Promise.all(Array.from({ length: 120 }, () => store({ dueAt })));
  const deadline = {
    model: Tally,
    field: 'dueAt',
    readAhead: (due) =>
      readByIds(
        Tally,
        due.map(({ _id }) => _id),
      ),
    handle: ({ _id }) =>
      inTransaction(async () => {
        if ((await readById(Tally, _id)).dueAt) await raise(_id);
        if (_id === ids[70]) throw new Error('This one is broken.');
      }),
  };
  await Promise.all([handleDue(deadline), handleDue(deadline)]);
  const counts = (await readByIds(Tally, ids)).map(({ count }) => count);
  assert.deepEqual(counts, Array(120).fill(1).with(70, 0));
  assert.equal(logged.mock.callCount(), 2);
});

test('a batch is no part of the transaction that started it', async () => {
  const insert = batched(async (tallies) =>
    (await Tally.insertMany(tallies)).map(({ count }) => count),
  );
  const ids = [newId(), newId()];
  let results;
  const undone = inTransaction(async () => {
    results = await Promise.all(ids.map((_id, count) => insert({ _id, count })));
    throw new Error('Undone.');
  });
  await assert.rejects(undone, /Undone/);
  assert.deepEqual(results, [0, 1]);
  assert.deepEqual(await Promise.all(ids.map(countOf)), [0, 1]);
});
