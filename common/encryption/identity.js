import { ed25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { labelled, toBytes, toText } from './encoding.js';
import { hpke } from './hpke.js';

const SECRET_BYTES = 32;
const KEY_ID_BYTES = 16;

export const deriveSecret = (seed, use) =>
  hkdf(sha256, seed, undefined, labelled(use), SECRET_BYTES);

/** A key's id is the hash of its public halves, so nobody can put other keys under it. */
export const keyIdOf = ({ encryptionKey, signingKey }) =>
  toText(sha256(labelled('key-id', encryptionKey, signingKey)).slice(0, KEY_ID_BYTES));

/**
 * The keys of one device, or of a recovery key, all derived from one seed. `reader` opens what was
 * sealed for this identity and cannot sign, so it is the part that a backup holds.
 */
export async function createIdentity(seed = randomBytes(SECRET_BYTES)) {
  const readingSecret = deriveSecret(seed, 'reading');
  const signingSecret = deriveSecret(seed, 'signing');
  const { publicKey } = await hpke.DeriveKeyPair(readingSecret);
  const publicKeys = {
    encryptionKey: toText(await hpke.SerializePublicKey(publicKey)),
    signingKey: toText(ed25519.getPublicKey(signingSecret)),
  };
  const keyId = keyIdOf(publicKeys);
  return {
    seed,
    keyId,
    publicKeys,
    signingSecret,
    reader: { keyId, secret: toText(readingSecret) },
  };
}

export const signStatement = (identity, label, ...parts) =>
  toText(ed25519.sign(labelled(label, ...parts), identity.signingSecret));

export function verifyStatement({ signingKey }, signature, label, ...parts) {
  try {
    const statement = labelled(label, ...parts);
    return ed25519.verify(toBytes(signature), statement, toBytes(signingKey), { zip215: false });
  } catch {
    return false;
  }
}

/** What an account sends to claim a key. The proof keeps it from claiming another's. */
export const claimKey = (identity, userId) => ({
  ...identity.publicKeys,
  proof: signStatement(identity, 'claim', userId, identity.keyId),
});

/** Also tries the encryption key, since one that cannot be sealed for would stop every sender. */
export async function isValidClaim(claim, userId) {
  if (!verifyStatement(claim, claim.proof, 'claim', userId, keyIdOf(claim))) return false;
  try {
    await hpke.SetupSender(await hpke.DeserializePublicKey(toBytes(claim.encryptionKey)));
    return true;
  } catch {
    return false;
  }
}
