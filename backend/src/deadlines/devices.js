import { Device } from '../models/Device.js';
import { MINUTE } from '../platform/clock.js';
import { DEVICE_IDLE_LIMIT_MS, signOutDevice } from '../services/auth/devices.js';

export default [
  {
    name: 'Sign out unused devices',
    model: Device,
    field: 'refreshedAt',
    afterMs: DEVICE_IDLE_LIMIT_MS,
    everyMs: 10 * MINUTE,
    handle: (device) => signOutDevice(device._id),
  },
];
