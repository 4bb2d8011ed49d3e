import { randomBytes } from '@noble/hashes/utils.js';
import { labelled, toBytes, toText } from './encoding.js';
import { hpke } from './hpke.js';
import { keyIdOf, signStatement, verifyStatement } from './identity.js';
import { lockValue, unlockValue } from './secretBox.js';

const VERSION = 1;

/** `reason` is `not_for_this_device`, `tampered` or `newer_version`. */
export class UnreadableError extends Error {
  constructor(reason) {
    super(`The envelope cannot be opened: ${reason}.`);
    this.reason = reason;
  }
}

// An envelope opens only as what it was made for: it cannot be moved to another thread, replayed
// under another id, or signed again by someone who did not write it.
const addressParts = ({ purpose, senderId, recipientId, id }, senderKeys) => [
  purpose,
  senderId,
  recipientId,
  id,
  keyIdOf(senderKeys),
];

const signedParts = ({ senderKeys, ciphertext, recipients }, address) => [
  ...addressParts(address, senderKeys),
  ciphertext,
  recipients.map(({ keyId, enc, wrappedKey }) => [keyId, enc, wrappedKey]),
];

async function wrapFor(recipientKeys, contentKey, info) {
  const publicKey = await hpke.DeserializePublicKey(toBytes(recipientKeys.encryptionKey));
  const { encapsulatedSecret, ciphertext } = await hpke.Seal(publicKey, contentKey, { info });
  return {
    keyId: keyIdOf(recipientKeys),
    enc: toText(encapsulatedSecret),
    wrappedKey: toText(ciphertext),
  };
}

/**
 * Encrypts a JSON value once, wraps its key by HPKE for each of `recipients` (public keys), and
 * signs the whole. `address` is `{ purpose, senderId, recipientId, id }`.
 */
export async function sealEnvelope({ identity, recipients, address, content }) {
  const contentKey = randomBytes(32);
  const boundTo = labelled('address', ...addressParts(address, identity.publicKeys));
  const unsigned = {
    version: VERSION,
    senderKeys: identity.publicKeys,
    ciphertext: lockValue(contentKey, content, boundTo),
    recipients: await Promise.all(recipients.map((keys) => wrapFor(keys, contentKey, boundTo))),
  };
  const signature = signStatement(identity, 'envelope', ...signedParts(unsigned, address));
  return { ...unsigned, signature };
}

/** Needs no secret. Whether `senderKeys` are the sender's is the caller's question. */
export const isIntact = (envelope, address) =>
  verifyStatement(
    envelope.senderKeys,
    envelope.signature,
    'envelope',
    ...signedParts(envelope, address),
  );

// Deriving a key pair costs as much as opening a message, and a page has dozens.
const keyPairs = new WeakMap();

function keyPairOf(reader) {
  if (!keyPairs.has(reader)) keyPairs.set(reader, hpke.DeriveKeyPair(toBytes(reader.secret)));
  return keyPairs.get(reader);
}

/** The sealed value, opened with whichever of `readers` it was sealed for. */
export async function openEnvelope({ readers, envelope, address }) {
  if (envelope.version !== VERSION) throw new UnreadableError('newer_version');
  const wrapOf = (reader) => envelope.recipients.find(({ keyId }) => keyId === reader.keyId);
  const reader = readers.find(wrapOf);
  if (!reader) throw new UnreadableError('not_for_this_device');
  if (!isIntact(envelope, address)) throw new UnreadableError('tampered');

  const { enc, wrappedKey } = wrapOf(reader);
  const info = labelled('address', ...addressParts(address, envelope.senderKeys));
  try {
    const keyPair = await keyPairOf(reader);
    const contentKey = await hpke.Open(keyPair, toBytes(enc), toBytes(wrappedKey), { info });
    return unlockValue(contentKey, envelope.ciphertext, info);
  } catch {
    throw new UnreadableError('tampered');
  }
}
