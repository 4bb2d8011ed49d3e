import { AsyncLocalStorage } from 'node:async_hooks';
import mongoose from 'mongoose';
import { log } from './log.js';
import { fetchByIds, UnitOfWork } from './unitOfWork.js';

mongoose.set('transactionAsyncLocalStorage', true);

const attempts = new AsyncLocalStorage();
const OPTIONS = { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority' } };

/**
 * Runs `work` in a transaction that every Mongoose call inside joins, as does a nested
 * `inTransaction`. It runs again after a write conflict, so `work` makes no outside call and awaits
 * its queries one at a time.
 */
export async function inTransaction(work) {
  if (attempts.getStore()) return work();

  let attempt;
  const result = await mongoose.connection.transaction((session) => {
    attempt = { unit: new UnitOfWork(session), batches: new Map(), afterCommit: [] };
    return attempts.run(attempt, async () => {
      const value = await work();
      for (const [flush, items] of attempt.batches) await flush(items);
      await attempt.unit.send();
      return value;
    });
  }, OPTIONS);
  attempt.afterCommit.forEach(runDetached);
  return result;
}

async function runDetached(action) {
  try {
    await action();
  } catch (error) {
    log.error({ err: error }, 'A step after a commit failed');
  }
}

/** Starts `action` once the transaction has committed, or now outside one. A crash may skip it. */
export function afterCommit(action) {
  const attempt = attempts.getStore();
  if (attempt) attempt.afterCommit.push(action);
  else runDetached(action);
}

/** Collects `item`, so that `flush(items)` writes them together just before the commit. */
export function batchUntilCommit(flush, item) {
  const { batches } = attempts.getStore();
  if (!batches.has(flush)) batches.set(flush, []);
  batches.get(flush).push(item);
}

/** Plain documents in the order of `ids`, with null for any that is missing. */
export async function readByIds(model, ids) {
  const attempt = attempts.getStore();
  if (attempt) return attempt.unit.read(model, ids);
  const found = await fetchByIds(model, ids);
  return ids.map((id) => found.get(id) ?? null);
}

export const readById = async (model, id) => (await readByIds(model, [id]))[0];

// These three are sent together before the commit, and are neither cast nor given defaults.
export const queueInsert = (model, document) => attempts.getStore().unit.insert(model, document);
export const queueReplace = (model, document) => attempts.getStore().unit.replace(model, document);
export const queueRemoval = (model, id) => attempts.getStore().unit.remove(model, id);

/** Runs before any other query of `model`, which must see the queued writes and may change more. */
export async function yieldToQuery(model) {
  const unit = attempts.getStore()?.unit;
  unit?.forget(model);
  await unit?.send();
}
