import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { labelled } from './encoding.js';
import { keyIdOf } from './identity.js';

const GROUPS_A_PERSON = 6;
const BYTES_A_GROUP = 5;

function groupsOf({ userId, keys }) {
  const digest = sha256(labelled('safety-number', userId, keys.map(keyIdOf).sort()));
  return Array.from({ length: GROUPS_A_PERSON }, (_, group) => {
    const bytes = digest.subarray(group * BYTES_A_GROUP, (group + 1) * BYTES_A_GROUP);
    return String(bytesToNumberBE(bytes) % 100_000n).padStart(5, '0');
  });
}

/**
 * Twelve groups of five digits, the same for both people when they hold the same lists of keys.
 * Each person has a half of their own, so forging one takes a preimage and not a collision.
 */
export function safetyNumber(one, other) {
  const inOrder = one.userId < other.userId ? [one, other] : [other, one];
  return inOrder.flatMap(groupsOf);
}
