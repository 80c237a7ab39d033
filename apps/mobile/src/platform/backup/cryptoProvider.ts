/** The 12-byte nonce before a chunk's ciphertext and the 16-byte tag after it. */
export const GCM_OVERHEAD_BYTES = 28;

/** AES-256-GCM under one key, with a random nonce per call. */
export interface GcmCipher {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects if authentication fails. */
  decrypt(encryptedChunk: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface CryptoProvider {
  /** On Hermes, the random generator of crypto-es falls back to `Math.random`. */
  getRandomBytes(byteCount: number): Uint8Array;
  createGcmCipher(base64Key: string): Promise<GcmCipher>;
}
