import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { labelled } from './encoding.js';
import { createIdentity, deriveSecret } from './identity.js';
import { lockValue, unlockValue } from './secretBox.js';

const SEED_BYTES = 18;
const CHECK_BYTES = 2;
const KEY_LENGTH = 32;

class RecoveryKeyError extends Error {}

const checkOf = (seed) => deriveSecret(seed, 'recovery-check').slice(0, CHECK_BYTES);

/** 144 random bits and a check, as eight groups of four in Crockford's base 32. */
export function generateRecoveryKey() {
  const seed = randomBytes(SEED_BYTES);
  return base32crockford
    .encode(concatBytes(seed, checkOf(seed)))
    .match(/.{4}/g)
    .join('-');
}

/** The identity behind a typed key. Case, spaces, dashes, O for 0 and I or L for 1 are forgiven. */
export async function recoveryIdentity(typed) {
  const characters = typed
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  if (characters.length !== KEY_LENGTH) {
    throw new RecoveryKeyError(
      `A recovery key has ${KEY_LENGTH} letters and digits. This has ${characters.length}.`,
    );
  }
  const [stranger] = characters.match(/[^0-9A-TV-Z]/u) ?? [];
  if (stranger) throw new RecoveryKeyError(`A recovery key never contains “${stranger}”.`);

  const bytes = base32crockford.decode(characters);
  const seed = bytes.slice(0, SEED_BYTES);
  if (!equalBytes(checkOf(seed), bytes.slice(SEED_BYTES))) {
    throw new RecoveryKeyError('That key has a typo. Check it group by group.');
  }
  return createIdentity(seed);
}

const backupKeyOf = (recovery) => deriveSecret(recovery.seed, 'backup');

/** Puts a device's readers under the recovery key, for the messages from before that key. */
export const lockBackup = (recovery, userId, readers) =>
  lockValue(backupKeyOf(recovery), readers, labelled('backup', userId));

export const unlockBackup = (recovery, userId, backup) =>
  unlockValue(backupKeyOf(recovery), backup, labelled('backup', userId));
