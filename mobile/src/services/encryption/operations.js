import './randomSource';

export { keyIdOf } from '#common/encryption/identity.js';
export { generateRecoveryKey } from '#common/encryption/recoveryKey.js';
export { safetyNumber } from '#common/encryption/safetyNumber.js';
export { lockForDevice, publishDeviceKey, unlockForDevice } from './device';
export { decryptFile, encryptFile } from './fileCipher';
export { adoptRecoveryKey, recoverHistory } from './recovery';
export {
  openMessage,
  openSealed,
  sealFor,
  sealMessage,
  signWithDeviceKey,
  verifyDeviceSignature,
} from './sealing';
