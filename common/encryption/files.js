import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { toBytes, toText } from './encoding.js';

// A file is AES-256-GCM under a key of its own, laid out as nonce, ciphertext, tag. The app makes
// the same bytes with the platform's faster cipher; this pair is for every other client.
const cipher = managedNonce(gcm);

/** The key travels inside the signed message that names the file. */
export function encryptFile(bytes) {
  const key = randomBytes(32);
  return { key: toText(key), ciphertext: cipher(key).encrypt(bytes) };
}

export const decryptFile = (key, ciphertext) => cipher(toBytes(key)).decrypt(ciphertext);
