import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { SECOND } from './clock.js';
import { repeat } from './repeat.js';

/**
 * Follows a change stream on `source` (a driver collection or database) and returns `stop()`.
 *
 * The driver resumes a stream across elections by itself. When it cannot, a new stream starts from
 * the present, so changes were missed. `onOpen({ restarted })` runs before each stream's first
 * change, and is the place to load current state: nothing written after it begins is missed.
 *
 * With `gatherMs`, it waits that long after each batch, so that a burst takes few round trips.
 */
export async function followChanges(feed) {
  const { name, source, pipeline, options, gatherMs, onOpen, onChange } = feed;
  let restarted = false;
  let markOpen;
  const opened = new Promise((resolve) => (markOpen = resolve));

  const stop = repeat(name, SECOND, async (signal) => {
    const { operationTime } = await mongoose.connection.db.command({ ping: 1 });
    await onOpen?.({ restarted });
    restarted = true;
    markOpen();
    signal.throwIfAborted();
    const stream = source.watch(pipeline, { ...options, startAtOperationTime: operationTime });
    const closing = addAbortListener(signal, () => stream.close());
    try {
      for await (const change of stream) {
        await onChange(change);
        if (gatherMs && stream.bufferedCount() === 0) await sleep(gatherMs, null, { signal });
      }
    } finally {
      closing[Symbol.dispose]();
    }
  });

  await opened;
  return stop;
}
