import * as directory from '../services/keys/directory.js';
import * as registration from '../services/keys/registration.js';

export const listOwnKeys = ({ userId, deviceId }) => directory.listOwnKeys({ userId, deviceId });

export const listMemberKeys = ({ params }) => directory.listMemberKeys(params.id);

export const registerDeviceKey = ({ userId, deviceId, body }) =>
  registration.registerDeviceKey({ userId, deviceId, claim: body });

export const setRecoveryKey = ({ userId, deviceId, body: { backup, ...claim } }) =>
  registration.setRecoveryKey({ userId, deviceId, claim, backup });

export const getKeyBackup = ({ userId, params }) => registration.findBackup(userId, params.keyId);
