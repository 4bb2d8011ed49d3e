import { isValidClaim, keyIdOf } from '#common/encryption/identity.js';
import { DeviceKey, RecoveryKey } from '../../models/DeviceKey.js';
import { invalid, Refusal } from '../../platform/errors.js';
import { inTransaction } from '../../platform/transaction.js';
import { findDeviceKeys, listOwnKeys } from './directory.js';

// Each key makes every message larger and slower to seal.
export const MAX_DEVICE_KEYS = 20;
const KEPT_RECOVERY_KEYS = 10;

async function checkedKey(userId, claim) {
  if (!(await isValidClaim(claim, userId))) {
    throw invalid({ proof: 'The proof does not match these keys and this account.' });
  }
  const { encryptionKey, signingKey } = claim;
  return { userId, keyId: keyIdOf(claim), encryptionKey, signingKey };
}

/** A device that signs in again brings the same key, which moves over to the new sign-in. */
export async function registerDeviceKey({ userId, deviceId, claim }) {
  const key = await checkedKey(userId, claim);
  if (!(await DeviceKey.exists({ _id: deviceId, keyId: key.keyId }))) {
    await inTransaction(async () => {
      const kept = (await findDeviceKeys([userId]))
        .filter((other) => other._id !== deviceId && other.keyId !== key.keyId)
        .sort((a, b) => b.device.refreshedAt - a.device.refreshedAt)
        .slice(0, MAX_DEVICE_KEYS - 1);
      await DeviceKey.deleteMany({ userId, _id: { $nin: kept.map((other) => other._id) } });
      await DeviceKey.create({ _id: deviceId, ...key });
    });
  }
  return listOwnKeys({ userId, deviceId });
}

export async function setRecoveryKey({ userId, deviceId, claim, backup }) {
  const key = await checkedKey(userId, claim);
  await inTransaction(async () => {
    const kept = await RecoveryKey.find({ userId, keyId: { $ne: key.keyId } })
      .sort({ _id: -1 })
      .limit(KEPT_RECOVERY_KEYS - 1)
      .select('_id')
      .lean();
    await RecoveryKey.deleteMany({ userId, _id: { $nin: kept.map((other) => other._id) } });
    await RecoveryKey.create({ ...key, backup });
  });
  return listOwnKeys({ userId, deviceId });
}

export async function findBackup(userId, keyId) {
  const found = await RecoveryKey.findOne({ userId, keyId }).lean();
  if (!found) throw new Refusal(404, 'not_found', 'That is not a recovery key of this account.');
  return { backup: found.backup };
}
