import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { toBytes, toText } from '#common/encryption/encoding.js';

// The format of common/encryption/files.js, by the platform's own AES-GCM: in JavaScript, 25 MB
// would freeze a phone's screen for seconds.

export async function encryptFile(bytes) {
  const key = await AESEncryptionKey.generate(256);
  const sealed = await aesEncryptAsync(bytes, key);
  return { key: toText(await key.bytes()), ciphertext: await sealed.combined() };
}

export async function decryptFile(key, ciphertext) {
  const fileKey = await AESEncryptionKey.import(toBytes(key));
  return aesDecryptAsync(AESSealedData.fromCombined(ciphertext), fileKey);
}
