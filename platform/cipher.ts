import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/services/device/nearby';

/** The library would read a string as base64. */
function createOptions(additionalData: string) {
  return { additionalData: new TextEncoder().encode(additionalData) };
}

let lastImport: { key: string; nativeKey: AESEncryptionKey } | undefined;

/** Every chunk of a transfer has the same key, so it is imported once. */
async function importKey(key: string): Promise<AESEncryptionKey> {
  if (lastImport?.key !== key) lastImport = { key, nativeKey: await AESEncryptionKey.import(key, 'hex') };
  return lastImport.nativeKey;
}

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
  async encryptBytes(plaintext, key, additionalData) {
    const nativeKey = await importKey(key);
    return (await aesEncryptAsync(plaintext, nativeKey, createOptions(additionalData))).combined('base64');
  },
  async decryptBytes(sealedMessage, key, additionalData) {
    const nativeKey = await importKey(key);
    return aesDecryptAsync(
      AESSealedData.fromCombined(sealedMessage),
      nativeKey,
      createOptions(additionalData),
    );
  },
};
