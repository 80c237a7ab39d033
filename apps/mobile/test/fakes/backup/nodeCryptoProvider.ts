import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { CryptoProvider } from '../../../src/platform/backup/cryptoProvider';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const nodeCryptoProvider: CryptoProvider = {
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  async createGcmCipher(base64Key) {
    const key = Buffer.from(base64Key, 'base64');
    return {
      async encrypt(plaintext, additionalData) {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
        return Buffer.concat([
          nonce,
          cipher.update(plaintext),
          cipher.final(),
          cipher.getAuthTag(),
        ]);
      },
      async decrypt(chunk, additionalData) {
        const decipher = createDecipheriv('aes-256-gcm', key, chunk.subarray(0, NONCE_BYTES))
          .setAAD(additionalData)
          .setAuthTag(chunk.subarray(-TAG_BYTES));
        const plaintext = decipher.update(chunk.subarray(NONCE_BYTES, -TAG_BYTES));
        decipher.final();
        return plaintext;
      },
    };
  },
};
