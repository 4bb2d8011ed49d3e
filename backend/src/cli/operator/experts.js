import { open } from 'node:fs/promises';
import { usesTestMoney } from '../../providers/payments/index.js';
import { importRoster } from '../../services/roster/importRoster.js';
import { commandGroup } from '../commandGroup.js';

const PROGRESS_EVERY_MS = 1000;

const describeCounts = (counts) =>
  Object.entries(counts)
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`)
    .join(', ');

// Reading starts with the first request for a line: lines that come sooner would be lost.
async function* linesOf(file) {
  const handle = await open(file).catch(({ code }) => {
    throw new Error(`Cannot open ${file} (${code}).`);
  });
  yield* handle.readLines();
}

async function importFile(file) {
  let shownAt = Date.now();
  const counts = await importRoster(linesOf(file), {
    onProblem: ({ line, problem }) => console.error(`Line ${line}: ${problem}`),
    onProgress(soFar) {
      if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = Date.now();
      console.log(`So far: ${describeCounts(soFar)}`);
    },
  });
  if (Object.values(counts).every((count) => count === 0)) throw new Error(`${file} is empty.`);
  console.log(`Done: ${describeCounts(counts)}.`);
  if (counts.added > 0 && !usesTestMoney()) {
    console.log('Each appears in Discover after setting up a payout account in Earn.');
  }
  if (counts.refused > 0) process.exitCode = 1;
}

export default (program) =>
  commandGroup(program, 'experts')
    .command('import <file>')
    .description('bring in a roster of verified earners from JSON Lines')
    .action(importFile);
