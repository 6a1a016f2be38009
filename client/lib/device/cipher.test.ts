import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey } from "expo-crypto";

import { createCipher } from "./cipher";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn(async (key) => ({ key })) },
  AESSealedData: { fromCombined: (sealed: Uint8Array) => ({ sealed }) },
}));

const key = new Uint8Array(32).fill(1);
const plaintext = Uint8Array.of(2);
const aad = Uint8Array.of(3);
const sealed = new Uint8Array(29).fill(4);
const cipher = createCipher();

beforeEach(() => {
  jest.mocked(aesEncryptAsync).mockResolvedValue({ combined: async () => sealed } as never);
  jest.mocked(aesDecryptAsync).mockResolvedValue(plaintext);
});

it("fills random bytes with getRandomValues", () => {
  expect(cipher.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

it("encrypts with the key and aad, and lets the library generate the nonce", async () => {
  expect(await cipher.encryptMessage(key, plaintext, aad)).toBe(sealed);
  expect(aesEncryptAsync).toHaveBeenCalledWith(plaintext, { key }, { additionalData: aad });
});

it("decrypts with the key and aad", async () => {
  expect(await cipher.decryptMessage(key, sealed, aad)).toEqual(plaintext);
  expect(aesDecryptAsync).toHaveBeenCalledWith({ sealed }, { key }, { additionalData: aad });
});

it("drops the 16 zero bytes that follow the plaintext before Android 10", async () => {
  jest
    .mocked(aesDecryptAsync)
    .mockResolvedValue(Uint8Array.of(...plaintext, ...new Uint8Array(16)));

  expect(await cipher.decryptMessage(key, sealed, aad)).toEqual(plaintext);
});

it("resolves to null when authentication fails", async () => {
  jest.mocked(aesDecryptAsync).mockRejectedValue(new Error("authenticationFailure"));

  expect(await cipher.decryptMessage(key, sealed, aad)).toBeNull();
});

it("resolves to null for a message shorter than a nonce and a tag", async () => {
  expect(await cipher.decryptMessage(key, new Uint8Array(27), aad)).toBeNull();
});

it("does not report an invalid key as an authentication failure", async () => {
  jest.mocked(AESEncryptionKey.import).mockRejectedValueOnce(new Error("Invalid key byte length"));

  await expect(cipher.decryptMessage(Uint8Array.of(1), sealed, aad)).rejects.toThrow("Invalid key");
});
