import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/services/device/nearby';

/** The library would read a string as base64. */
function createOptions(additionalData: string) {
  return { additionalData: new TextEncoder().encode(additionalData) };
}

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  async encryptBytes(plaintext, key, additionalData) {
    const nativeKey = await AESEncryptionKey.import(key, 'hex');
    return (await aesEncryptAsync(plaintext, nativeKey, createOptions(additionalData))).combined('base64');
  },
  async decryptBytes(sealedMessage, key, additionalData) {
    const nativeKey = await AESEncryptionKey.import(key, 'hex');
    return aesDecryptAsync(
      AESSealedData.fromCombined(sealedMessage),
      nativeKey,
      createOptions(additionalData),
    );
  },
};
