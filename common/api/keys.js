import { z } from 'zod';
import { idParams, instant } from './fields.js';

const MAX_RECIPIENTS = 64;
const MAX_BACKUP_BYTES = 40 * 1024;

const encodedLength = (bytes) => Math.ceil((bytes * 4) / 3);
const base64url = z.string().regex(/^[\w-]+$/, 'Use base64url without padding.');
const exactly = (bytes) => base64url.length(encodedLength(bytes), `Send ${bytes} bytes.`);
const atMost = (bytes) => base64url.max(encodedLength(bytes), 'That is too long to send.');

const keyId = exactly(16);
const publicKeys = z.object({ encryptionKey: exactly(32), signingKey: exactly(32) });
const claim = publicKeys.extend({ proof: exactly(64) });

export const fileKey = exactly(32);

/** What `sealEnvelope` makes, with a ciphertext of at most `maxBytes`. */
export const envelopeOf = (maxBytes) =>
  z.object({
    version: z.literal(1, 'This server knows envelopes of version 1.'),
    senderKeys: publicKeys,
    ciphertext: atMost(maxBytes),
    recipients: z
      .array(z.object({ keyId, enc: exactly(32), wrappedKey: exactly(48) }))
      .min(1)
      .max(MAX_RECIPIENTS),
    signature: exactly(64),
  });

export const envelope = envelopeOf(48 * 1024);
/** That envelope as JSON, with the most recipients. */
export const MAX_ENVELOPE_BYTES = 80 * 1024;

export const memberKey = publicKeys.extend({ kind: z.enum(['device', 'recovery']) });

const ownKeys = z.object({
  items: z.array(
    memberKey.extend({
      deviceName: z.string().nullable(),
      isThisDevice: z.boolean(),
      createdAt: instant,
    }),
  ),
});

export const keysApi = {
  listOwnKeys: {
    method: 'get',
    path: '/keys',
    summary: 'The keys that your messages are sealed for',
    reply: ownKeys,
  },
  registerDeviceKey: {
    method: 'put',
    path: '/keys/device',
    summary: 'Publish the public keys of this signed-in device',
    body: claim,
    reply: ownKeys,
  },
  setRecoveryKey: {
    method: 'put',
    path: '/keys/recovery',
    summary: 'Publish a recovery key’s public keys and its encrypted backup, replacing the last',
    body: claim.extend({ backup: atMost(MAX_BACKUP_BYTES) }),
    reply: ownKeys,
  },
  getKeyBackup: {
    method: 'get',
    path: '/keys/recovery/:keyId',
    summary: 'The encrypted backup of one of your recovery keys',
    params: z.object({ keyId }),
    reply: z.object({ backup: z.string() }),
  },
  listMemberKeys: {
    method: 'get',
    path: '/members/:id/keys',
    summary: 'The keys to seal for when writing to a member',
    params: idParams,
    reply: z.object({ items: z.array(memberKey) }),
  },
};
