import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { claimKeyInBrowser } from '../encryption/browserClaim.js';
import { claimKey, createIdentity } from '../encryption/identity.js';

test('Web Crypto and the JavaScript ciphers make the same claim from any seed', async () => {
  const seeds = fc.uint8Array({ minLength: 32, maxLength: 32 });
  await fc.assert(
    fc.asyncProperty(seeds, fc.string({ unit: 'grapheme' }), async (seed, userId) => {
      const expected = claimKey(await createIdentity(seed), userId);
      assert.deepEqual(await claimKeyInBrowser(seed, userId), expected);
    }),
    { seed: 1, numRuns: 25 },
  );
});
