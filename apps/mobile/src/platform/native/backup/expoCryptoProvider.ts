import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { CryptoProvider } from '../../backup/cryptoProvider';

export const expoCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async createGcmCipher(base64Key) {
    const key = await AESEncryptionKey.import(base64Key, 'base64');
    return {
      encrypt: async (plaintext, additionalData) =>
        (await aesEncryptAsync(plaintext, key, { additionalData })).combined(),
      decrypt: async (encryptedChunk, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(encryptedChunk), key, { additionalData }),
    };
  },
};
