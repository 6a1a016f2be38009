import { base32crockford } from "@scure/base";
import { chunk } from "es-toolkit";

import { AppError } from "@/types/errors";
import type { Cipher } from "@/types/services";

import { appendChecksum, hasValidChecksum } from "./checksum";

const SECRET_BYTE_COUNT = 16;
const GROUP_LENGTH = 4;
const GROUP_SEPARATOR = "-";

/** The secret and its checksum are 20 bytes, which is exactly 32 base32 characters. */
const RECOVERY_KEY_LENGTH = 32;

/** Crockford's alphabet. Its decoder reads O as 0, and I and L as 1. */
const ALPHABET_PATTERN = /^[0-9A-TV-Z]*$/;

/** Whitespace, Unicode dashes and minus signs, and the invisible marks that pasted text carries. */
const IGNORED_CHARACTERS =
  /[\s\-\u00ad\u058a\u05be\u1400\u1806\u200b-\u2015\u2043\u2053\u2060\u207b\u208b\u2212\u2500\u2e17\u2e1a\u2e3a\u2e3b\u2e40\u2e5d\u301c\u3030\u30a0\u30fc\ufe31\ufe32\ufe58\ufe63\uff0d]/g;

export type RecoveryKeyErrorCode = "tooShort" | "tooLong" | "mistyped";

export function generateRecoveryKey(cipher: Cipher): string {
  return formatRecoveryKey(cipher.getRandomBytes(SECRET_BYTE_COUNT));
}

/** Returns the canonical form: 8 groups of 4 characters, joined by hyphens. */
export function formatRecoveryKey(secret: Uint8Array): string {
  return splitRecoveryKey(base32crockford.encode(appendChecksum(secret))).join(GROUP_SEPARATOR);
}

export function splitRecoveryKey(text: string): string[] {
  return chunk([...normalizeRecoveryKey(text)], GROUP_LENGTH).map((group) => group.join(""));
}

function normalizeRecoveryKey(text: string): string {
  return text.replace(IGNORED_CHARACTERS, "").toUpperCase();
}

/** Returns null for a well-formed key, which may still belong to another backup. */
export function getRecoveryKeyErrorCode(text: string): RecoveryKeyErrorCode | null {
  const characters = normalizeRecoveryKey(text);
  if (characters.length < RECOVERY_KEY_LENGTH) return "tooShort";
  if (characters.length > RECOVERY_KEY_LENGTH) return "tooLong";
  if (!ALPHABET_PATTERN.test(characters)) return "mistyped";
  return hasValidChecksum(base32crockford.decode(characters)) ? null : "mistyped";
}

/** Returns the secret. Throws `recoveryKeyMalformed`, whose message never includes `text`. */
export function parseRecoveryKey(text: string): Uint8Array {
  const errorCode = getRecoveryKeyErrorCode(text);
  if (errorCode !== null) {
    throw new AppError("recoveryKeyMalformed", `recovery key has errorCode=${errorCode}`);
  }
  return base32crockford.decode(normalizeRecoveryKey(text)).slice(0, SECRET_BYTE_COUNT);
}
