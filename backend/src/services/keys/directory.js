import { Device } from '../../models/Device.js';
import { DeviceKey, RecoveryKey } from '../../models/DeviceKey.js';
import { User } from '../../models/User.js';
import { clock } from '../../platform/clock.js';
import { notFound } from '../../platform/errors.js';
import { DEVICE_IDLE_LIMIT_MS } from '../auth/devices.js';

/** The keys of these accounts' signed-in devices, each with its `device`. */
export async function findDeviceKeys(userIds) {
  const keys = await DeviceKey.find({ userId: { $in: userIds } }).lean();
  const devices = await Device.find({
    _id: { $in: keys.map((key) => key._id) },
    refreshedAt: { $gt: clock.ago(DEVICE_IDLE_LIMIT_MS) },
  }).lean();
  return devices.map((device) => ({
    ...keys.find((key) => key._id === device._id),
    kind: 'device',
    device,
  }));
}

/** Every key that a message to or from these accounts has to be sealed for. */
export async function findCurrentKeys(userIds) {
  const deviceKeys = await findDeviceKeys(userIds);
  const recoveryKeys = await RecoveryKey.find({ userId: { $in: userIds } })
    .sort({ _id: 1 })
    .select('-backup')
    .lean();
  const newest = new Map(recoveryKeys.map((key) => [key.userId, { ...key, kind: 'recovery' }]));
  return [...deviceKeys, ...newest.values()];
}

const toMemberKey = ({ kind, encryptionKey, signingKey }) => ({ kind, encryptionKey, signingKey });

/** One account's part of `keys`, as others see it. */
export const memberKeysOf = (keys, userId) =>
  keys.filter((key) => key.userId === userId).map(toMemberKey);

export async function listMemberKeys(memberId) {
  if (!(await User.exists({ _id: memberId }))) throw notFound('member');
  return { items: memberKeysOf(await findCurrentKeys([memberId]), memberId) };
}

export async function listOwnKeys({ userId, deviceId }) {
  const keys = await findCurrentKeys([userId]);
  return {
    items: keys.map((key) => ({
      ...toMemberKey(key),
      deviceName: key.device?.name ?? null,
      isThisDevice: key._id === deviceId,
      createdAt: key.createdAt,
    })),
  };
}
