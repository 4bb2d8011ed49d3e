import { setTimeout as sleep } from 'node:timers/promises';
import { log } from './log.js';

/** Runs `task` again and again with a pause between, whatever it throws. Returns `stop()`. */
export function repeat(name, pauseMs, task) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) {
      try {
        await task(signal);
      } catch (error) {
        if (!signal.aborted) log.error({ err: error }, `${name} failed`);
      }
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return loop;
  };
}
