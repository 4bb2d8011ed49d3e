import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaults } from '../../faults/faultRun.js';

test('a short fault run keeps every invariant, and the audit catches planted faults', async () => {
  const run = await runFaults({ seed: 1, sessions: 36, kills: 3, atOnce: 12 });
  assert.deepEqual(
    run.findings.flatMap(({ breaches }) => breaches),
    [],
  );
  assert.deepEqual(
    run.planted.filter(({ caught }) => !caught),
    [],
  );
  assert.deepEqual(run.crashes, []);
  assert.deepEqual([run.counts['API processes killed'], run.counts['primaries killed']], [2, 1]);
});
