// The entry point of `spawnServer`. Only a parent process can move this server's clock.
import { startServer } from '../../src/server.js';
import { createTestClock } from './testClock.js';

const clock = createTestClock(JSON.parse(process.argv[2]));
process.on('disconnect', () => process.exit());
const { url } = await startServer({ clock });

process.on('message', async ({ seconds }) => {
  await clock.advance(seconds);
  process.send({ now: clock.now() });
});
process.send({ url });
