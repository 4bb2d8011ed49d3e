import { createHmac, createSecretKey, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';
import { settings } from '../config/settings.js';
import { LocalSecret } from '../models/LocalSecret.js';

const keys = new Map();
let rootSecret;

async function localSecret() {
  const fresh = { $setOnInsert: { value: randomBytes(32).toString('hex') } };
  const options = { upsert: true, returnDocument: 'after' };
  return (await LocalSecret.findByIdAndUpdate('root', fresh, options).lean()).value;
}

export async function loadSecrets() {
  keys.clear();
  rootSecret = settings.APP_SECRET ?? (await localSecret());
}

/** A 256-bit key of its own for each purpose, all derived from `APP_SECRET`. */
export function keyFor(purpose) {
  if (!keys.has(purpose)) {
    const bytes = Buffer.from(hkdfSync('sha256', rootSecret, '', purpose, 32));
    keys.set(purpose, createSecretKey(bytes));
  }
  return keys.get(purpose);
}

export const keyedHash = (purpose, text) =>
  createHmac('sha256', keyFor(purpose)).update(text).digest('base64url');

export function isSameSecret(a, b) {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}
