import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

import type { Cipher } from "@/types/services";

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

export const nodeCipher: Cipher = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),

  async encryptMessage(key, plaintext, aad) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(aad);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return new Uint8Array(Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]));
  },

  async decryptMessage(key, sealed, aad) {
    if (sealed.length < NONCE_BYTE_COUNT + TAG_BYTE_COUNT) return null;
    const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, NONCE_BYTE_COUNT));
    decipher.setAAD(aad).setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
    const plaintext = decipher.update(sealed.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
    try {
      decipher.final();
    } catch {
      // In GCM mode, `final` throws only when the tag does not match.
      return null;
    }
    return new Uint8Array(plaintext);
  },
};
