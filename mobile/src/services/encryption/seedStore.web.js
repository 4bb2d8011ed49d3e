import { createStore, get, update } from 'idb-keyval';

const keyring = createStore('keyring', 'roots');

const DERIVATION = {
  name: 'HKDF',
  hash: 'SHA-256',
  salt: new Uint8Array(),
  info: new TextEncoder().encode('device seed'),
};

/**
 * The account's seed in this browser. IndexedDB holds only a key that scripts cannot export, and
 * the seed is derived from it in memory. Of two tabs that race to make one, the first wins.
 */
export async function loadSeed(userId) {
  const material = crypto.getRandomValues(new Uint8Array(32));
  const fresh = await crypto.subtle.importKey('raw', material, 'HKDF', false, ['deriveBits']);
  await update(userId, (stored) => stored ?? fresh, keyring);
  const root = await get(userId, keyring);
  return new Uint8Array(await crypto.subtle.deriveBits(DERIVATION, root, 256));
}
