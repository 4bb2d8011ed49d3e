import * as SecureStore from 'expo-secure-store';
import { toBytes, toText } from '#common/encryption/encoding.js';

// Readable on the lock screen, where calls are answered, and left out of the phone's backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const nameOf = (userId) => `keyring.${userId}`;

/** The account's seed on this device, from the Keychain or Keystore. The first call makes it. */
export async function loadSeed(userId) {
  const stored = await SecureStore.getItemAsync(nameOf(userId), OPTIONS);
  if (stored) return toBytes(stored);
  const seed = crypto.getRandomValues(new Uint8Array(32));
  await SecureStore.setItemAsync(nameOf(userId), toText(seed), OPTIONS);
  return seed;
}
