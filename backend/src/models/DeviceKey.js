import { createdAt, defineModel, required } from '../platform/defineModel.js';

const publicKeyFields = {
  userId: required(String),
  keyId: required(String),
  encryptionKey: required(String),
  signingKey: required(String),
  createdAt,
};

const oneForAnAccount = [{ userId: 1, keyId: 1 }, { unique: true }];

/** A device's public keys, under the id of its Device. They count only while that is signed in. */
export const DeviceKey = defineModel('DeviceKey', publicKeyFields, { indexes: [oneForAnAccount] });

/** An account's newest is sealed for. Older ones stay for their `backup`, which only they open. */
export const RecoveryKey = defineModel(
  'RecoveryKey',
  { ...publicKeyFields, backup: required(String) },
  { indexes: [oneForAnAccount] },
);
