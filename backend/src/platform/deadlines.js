import pMap from 'p-map';
import { clock, SECOND } from './clock.js';
import { loadLists } from './loadFolder.js';
import { log } from './log.js';
import { repeat } from './repeat.js';
import { inTransaction } from './transaction.js';
import { createTurns } from './turns.js';

const HANDLERS_AT_ONCE = 16;
const GROUP_SIZE = 50;
const GROUP_ATTEMPTS = 3;
const inTurn = createTurns();

function handleTogether({ readAhead, handle }, documents) {
  let attempts = 0;
  return inTransaction(async () => {
    attempts += 1;
    if (attempts > GROUP_ATTEMPTS) throw new Error('The group keeps conflicting.');
    await readAhead(documents);
    for (const document of documents) await handle(document);
  });
}

/**
 * A deadline is `{ name, model, field, handle }`, and optionally `filter`, `select`, `afterMs`,
 * `everyMs`, `atOnce` and `readAhead`. `handle(document)` is called while `field + afterMs` lies in
 * the past, by any process and perhaps twice, so it checks again and then moves or clears the
 * field. A handler that throws is tried again at the next poll. The field needs an index.
 *
 * With `readAhead(documents)`, which reads by id what their handlers will need, those that fall due
 * together share a transaction.
 */
export async function handleDue(deadline, signal) {
  const { name, model, field, filter, select, handle, readAhead } = deadline;
  const { afterMs = 0, atOnce = HANDLERS_AT_ONCE } = deadline;
  const due = model
    .find({ ...filter, [field]: { $lte: clock.ago(afterMs) } }, select)
    .lean()
    .cursor({ batchSize: 100 });

  async function handleOne(document) {
    if (signal?.aborted) return;
    try {
      await handle(document);
    } catch (error) {
      log.error({ err: error }, `Deadline "${name}" failed`);
    }
  }

  async function handleGroup(documents) {
    if (signal?.aborted) return;
    // One that fails must not hold back the rest. It fails again alone, and is logged then.
    await handleTogether(deadline, documents).catch(() =>
      pMap(documents, handleOne, { concurrency: atOnce }),
    );
  }

  await (readAhead
    ? due.eachAsync(handleGroup, { batchSize: GROUP_SIZE })
    : due.eachAsync(handleOne, { parallel: atOnce }));
}

// Runs of one deadline queue up in a process, so that a finished run means nothing is still due.
const runInTurn = (deadline, signal) => inTurn(deadline, () => handleDue(deadline, signal));

export async function runDueDeadlines() {
  for (const deadline of await loadLists('deadlines')) await runInTurn(deadline);
}

export async function watchDeadlines() {
  const stops = (await loadLists('deadlines')).map((deadline) =>
    repeat(deadline.name, deadline.everyMs ?? SECOND, (signal) => runInTurn(deadline, signal)),
  );
  return () => Promise.all(stops.map((stop) => stop()));
}
