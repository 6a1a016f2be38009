/** AES-256-GCM. A sealed message is the 12-byte nonce, the ciphertext and the 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Generates a random nonce. `key` is 32 bytes. */
  encryptMessage(key: Uint8Array, plaintext: Uint8Array, aad: Uint8Array): Promise<Uint8Array>;
  /** Resolves to null when authentication fails. */
  decryptMessage(key: Uint8Array, sealed: Uint8Array, aad: Uint8Array): Promise<Uint8Array | null>;
}

/** Holds the recovery key in the keychain or keystore of this device only. */
export interface KeyStore {
  readRecoveryKey(): Promise<string | null>;
  writeRecoveryKey(recoveryKey: string): Promise<void>;
  deleteRecoveryKey(): Promise<void>;
}

export interface Authenticator {
  /** False when the phone has neither biometrics nor a passcode. */
  isDeviceSecured(): Promise<boolean>;
  /** Resolves to false on cancel or failure. */
  authenticateOwner(promptText: string): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** While true, the app switcher shows none of the app's content. */
  setContentHidden(isHidden: boolean): Promise<void>;
}
