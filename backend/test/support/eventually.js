import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, for what arrives by socket or change stream. */
export async function eventually(check, { timeoutMs = 20_000 } = {}) {
  const giveUpAt = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(20);
    }
  }
}
