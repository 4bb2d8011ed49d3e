import { labelled, toBytes, toText } from './encoding.js';

const { subtle } = crypto;
const SECRET_BITS = 256;
const KEY_ID_BYTES = 16;

const ascii = (text) => new TextEncoder().encode(text);
const joined = (...parts) => Uint8Array.from(parts.flatMap((part) => [...part]));

// RFC 9180, 7.1.3: the labels under which HPKE derives an X25519 key.
const HPKE_SUITE = 'HPKE-v1KEM\x00\x20';
const HPKE_EXTRACT = ascii(`${HPKE_SUITE}dkp_prk`);
const HPKE_EXPAND = ascii(`\x00\x20${HPKE_SUITE}sk`);

// RFC 8410, 7: Web Crypto takes a private key only behind this header.
const PKCS8_HEADERS = {
  X25519: toBytes('MC4CAQAwBQYDK2VuBCIEIA'),
  Ed25519: toBytes('MC4CAQAwBQYDK2VwBCIEIA'),
};

async function derive(secret, info) {
  const key = await subtle.importKey('raw', secret, 'HKDF', false, ['deriveBits']);
  const hkdf = { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(), info };
  return new Uint8Array(await subtle.deriveBits(hkdf, key, SECRET_BITS));
}

async function keyPair(curve, secret, use) {
  const encoded = joined(PKCS8_HEADERS[curve], secret);
  const privateKey = await subtle.importKey('pkcs8', encoded, curve, true, [use]);
  return { privateKey, publicKey: (await subtle.exportKey('jwk', privateKey)).x };
}

/**
 * Exactly `claimKey(await createIdentity(seed), userId)` of identity.js, by Web Crypto. A browser
 * can then publish its keys at sign-in without downloading the ciphers.
 */
export async function claimKeyInBrowser(seed, userId) {
  const readingSecret = await derive(seed, labelled('reading'));
  const hpkeSecret = await derive(joined(HPKE_EXTRACT, readingSecret), HPKE_EXPAND);
  const reading = await keyPair('X25519', hpkeSecret, 'deriveBits');
  const signing = await keyPair('Ed25519', await derive(seed, labelled('signing')), 'sign');

  const publicKeys = labelled('key-id', reading.publicKey, signing.publicKey);
  const keyId = toText(new Uint8Array(await subtle.digest('SHA-256', publicKeys), 0, KEY_ID_BYTES));
  const proof = await subtle.sign('Ed25519', signing.privateKey, labelled('claim', userId, keyId));
  return {
    encryptionKey: reading.publicKey,
    signingKey: signing.publicKey,
    proof: toText(new Uint8Array(proof)),
  };
}
