import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from "expo-crypto";

import type { Cipher } from "@/types/services";

/** The defaults of expo-crypto. */
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export function createCipher(): Cipher {
  return {
    // The `getRandomBytes` of expo-crypto can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    async encryptMessage(key, plaintext, aad) {
      const encryptionKey = await AESEncryptionKey.import(key);
      const sealedData = await aesEncryptAsync(plaintext, encryptionKey, { additionalData: aad });
      return sealedData.combined();
    },

    async decryptMessage(key, sealed, aad) {
      const plaintextLength = sealed.length - NONCE_BYTE_COUNT - TAG_BYTE_COUNT;
      if (plaintextLength < 0) return null;
      const encryptionKey = await AESEncryptionKey.import(key);
      const sealedData = AESSealedData.fromCombined(sealed);
      return aesDecryptAsync(sealedData, encryptionKey, { additionalData: aad }).then(
        // expo-crypto returns its whole output buffer, which is a tag too long before Android 10.
        (output) => output.subarray(0, plaintextLength),
        // CryptoKit and javax.crypto share no error code for a tag mismatch.
        () => null,
      );
    },
  };
}
