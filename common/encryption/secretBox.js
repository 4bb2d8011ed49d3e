import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { jsonBytes, parseJsonBytes, toBytes, toText } from './encoding.js';

const PADDING_STEP = 128;
const SPACE = 0x20;

const cipher = managedNonce(xchacha20poly1305);

/** Encrypts a JSON value under a 32-byte key. Trailing spaces hide its exact length. */
export function lockValue(key, value, boundTo) {
  const bytes = jsonBytes(value);
  const padded = new Uint8Array(Math.ceil(bytes.length / PADDING_STEP) * PADDING_STEP).fill(SPACE);
  padded.set(bytes);
  return toText(cipher(key, boundTo).encrypt(padded));
}

export const unlockValue = (key, text, boundTo) =>
  parseJsonBytes(cipher(key, boundTo).decrypt(toBytes(text)));
