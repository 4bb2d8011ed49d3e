// The ciphers stay behind this one import(), which keeps them out of the web's first page.
const lazily =
  (name) =>
  async (...args) =>
    (await import('./operations'))[name](...args);

/** Makes this device's keys if it has none, and tells the server once for each sign-in. */
export const publishDeviceKey = lazily('publishDeviceKey');

/** `(text)` gives `{ keyId, signature }`. */
export const signWithDeviceKey = lazily('signWithDeviceKey');
/** `(memberId, text, signed)` says whether a signed-in device of that member signed the text. */
export const verifyDeviceSignature = lazily('verifyDeviceSignature');

/** `(memberId, value, { purpose, id })` seals for every device of both; your own id, for yours. */
export const sealFor = lazily('sealFor');
/** `(envelope, { purpose, senderId, recipientId, id })` gives the value, or throws a `reason`. */
export const openSealed = lazily('openSealed');

export const sealMessage = lazily('sealMessage');
export const openMessage = lazily('openMessage');
export const encryptFile = lazily('encryptFile');
export const decryptFile = lazily('decryptFile');
export const keyIdOf = lazily('keyIdOf');
export const safetyNumber = lazily('safetyNumber');

export const generateRecoveryKey = lazily('generateRecoveryKey');
export const adoptRecoveryKey = lazily('adoptRecoveryKey');
export const recoverHistory = lazily('recoverHistory');

export const lockForDevice = lazily('lockForDevice');
export const unlockForDevice = lazily('unlockForDevice');
