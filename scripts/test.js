// `npm test` runs every stage; `npm test -- lint backend` only those.
import { closeSync, existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ensureChromium } from './setup/browser.js';
import { inRoot, main, secondsSince } from './setup/commands.js';
import { ensurePackages } from './setup/packages.js';
import { withTestDatabase } from './setup/testDatabase.js';
import { STAGES } from './test/stages.js';

const LOGS = inRoot('.cache/test');
// Two at a time, for two cores, and longest first, so that both end together. The browser tests
// carry live media, so they run alone afterwards.
const OVERLAPPED = ['backend', 'bundles', 'web', 'screens', 'lint'];

const describe = ({ passed, failed, skipped }) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;

function countOutcome({ stage, report, failure }) {
  const fallback = { passed: failure ? 0 : 1, failed: 0, skipped: 0 };
  let counts = fallback;
  try {
    if (stage.count && existsSync(report)) counts = stage.count(report);
  } catch (error) {
    // A runner that crashed leaves half a report.
    if (!failure) throw error;
  }
  return { ...counts, failed: Math.max(counts.failed, failure ? 1 : 0) };
}

/** Runs a stage. One that shares the terminal writes to a log, which is shown when it ends. */
async function runStage(name, { alone }) {
  const stage = STAGES[name];
  const [log, report] = ['log', 'report'].map((kind) => path.join(LOGS, `${name}.${kind}`));
  rmSync(report, { force: true });
  const startedAt = Date.now();
  console.log(`▶ ${name}`);

  const output = alone ? 1 : openSync(log, 'w');
  let failure;
  await stage.run({ output, report }).catch((error) => (failure = error));
  if (!alone) {
    closeSync(output);
    if (failure || stage.count) process.stdout.write(readFileSync(log));
  }
  if (failure) console.log(failure.message);

  const counts = countOutcome({ stage, report, failure });
  const time = secondsSince(startedAt).padStart(6);
  const line = `${counts.failed ? '✖' : '✔'} ${name.padEnd(8)} ${time}  ${describe(counts)}`;
  console.log(line);
  return { ...counts, line };
}

async function runStages(names) {
  const { default: pMap } = await import('p-map');
  const overlapped = OVERLAPPED.filter((name) => names.includes(name));
  const alone = overlapped.length === 1;
  const results = await pMap(overlapped, (name) => runStage(name, { alone }), { concurrency: 2 });
  if (names.includes('browser')) results.push(await runStage('browser', { alone: true }));
  return results;
}

await main(async () => {
  const startedAt = Date.now();
  const known = Object.keys(STAGES);
  const names = process.argv.length > 2 ? process.argv.slice(2) : known;
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no stage "${unknown}". Choose from: ${known.join(', ')}.`);

  await ensurePackages({ dev: true });
  if (names.includes('browser')) await ensureChromium();
  mkdirSync(LOGS, { recursive: true });
  const results = await withTestDatabase(() => runStages(names));

  const sum = (key) => results.reduce((total, result) => total + result[key], 0);
  console.log(`\n${results.map(({ line }) => line).join('\n')}`);
  console.log(`Finished in ${secondsSince(startedAt)}`);
  console.log(describe({ passed: sum('passed'), failed: sum('failed'), skipped: sum('skipped') }));
  process.exitCode = sum('failed') > 0 ? 1 : 0;
});
