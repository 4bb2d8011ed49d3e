import { openBackend } from '../../src/backend.js';
import { withCleanups } from '../../src/platform/cleanups.js';
import { createAccountMakers } from './accounts.js';
import { createTestClock } from './testClock.js';
import { createTestEnvironment } from './testDatabase.js';

/** The services on an empty database and a test clock, with nothing listening or polling. */
export function openTestBackend(clockOptions) {
  return withCleanups(async (onStop) => {
    const env = await createTestEnvironment(onStop);
    const clock = createTestClock(clockOptions);
    onStop((await openBackend({ env, clock })).close);
    return { env, clock, ...createAccountMakers({ onStop }) };
  });
}
