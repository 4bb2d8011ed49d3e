import { startServer } from '../backend/src/server.js';
import { createRacingClock } from './racingClock.js';

process.on('disconnect', () => process.exit());
const { startAt } = JSON.parse(process.argv[2]);
process.send({ url: (await startServer({ clock: createRacingClock(startAt) })).url });
