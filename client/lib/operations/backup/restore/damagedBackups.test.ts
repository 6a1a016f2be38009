import { exportBackup, importBackup, readSnapshot } from "@tests/builders/backup";
import { flipBits, splitBackup } from "@tests/builders/backupBytes";
import { insertStubLocationPhoto, insertStubSpot } from "@tests/builders/stubSpots";
import { nodeCipher } from "@tests/setup/nodeCipher";
import { createOnboardedServices } from "@tests/setup/seedData";
import fc from "fast-check";
import { v4 as createUuid } from "uuid";

import { logSymptoms } from "@/lib/operations/symptoms/symptoms";
import type { Cipher } from "@/types/services";

const FILE_ERROR_CODES = [
  "backupNotRecognized",
  "backupTooNew",
  "backupTruncated",
  "backupAltered",
  "backupRecordTooLarge",
];

async function prepareServicePair() {
  const sourceServices = await createOnboardedServices();
  const { spot } = await insertStubSpot(sourceServices);
  await insertStubLocationPhoto(sourceServices, spot.id);
  await logSymptoms(sourceServices, spot.id, ["itchy"]);
  await insertStubSpot(sourceServices);
  const targetServices = await createOnboardedServices();
  const ownSpot = await insertStubSpot(targetServices);
  return { sourceServices, targetServices, ownSpot };
}

function createDamageArbitrary(bytes: Uint8Array, otherBytes: Uint8Array) {
  const parts = splitBackup(bytes);
  const otherParts = splitBackup(otherBytes);
  const offset = fc.nat(bytes.length - 1);
  const partIndex = fc.nat(parts.length - 1);
  const mask = fc.integer({ min: 1, max: 255 });

  return fc
    .oneof(
      offset.map((length) => bytes.subarray(0, length)),
      fc.tuple(offset, mask).map(([index, bits]) => flipBits(bytes, index, bits)),
      fc
        .tuple(fc.nat(bytes.length), fc.nat(64), fc.uint8Array({ maxLength: 64 }))
        .map(([start, removedCount, inserted]) =>
          Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + removedCount)]),
        ),
      // A change within the first 5 bytes of a record hits its length or its flag.
      fc
        .tuple(partIndex, fc.nat(4), mask)
        .map(([index, byteIndex, bits]) =>
          Buffer.concat(parts.with(index, Buffer.from(flipBits(parts[index], byteIndex, bits)))),
        ),
      partIndex.map((count) => Buffer.concat(parts.slice(0, count))),
      partIndex.map((index) => Buffer.concat(parts.toSpliced(index, 1))),
      partIndex.map((index) => Buffer.concat(parts.with(index, otherParts[index]))),
      fc
        .tuple(partIndex, partIndex)
        .map(([first, second]) =>
          Buffer.concat(parts.with(first, parts[second]).with(second, parts[first])),
        ),
    )
    .filter((damaged) => Buffer.compare(damaged, bytes) !== 0);
}

it("rejects every truncated or altered file with its cause, and changes nothing", async () => {
  const { sourceServices, targetServices } = await prepareServicePair();
  const { bytes, recoveryKey } = await exportBackup(sourceServices);
  const otherBackup = await exportBackup(sourceServices);
  const expectedSnapshot = await readSnapshot(targetServices);

  await fc.assert(
    fc.asyncProperty(createDamageArbitrary(bytes, otherBackup.bytes), async (damagedBytes) => {
      const error = await importBackup(targetServices, { bytes: damagedBytes, recoveryKey }).catch(
        (cause) => cause,
      );

      expect(FILE_ERROR_CODES).toContain(error.code);
      expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
    }),
    { seed: 6, numRuns: 400 },
  );
});

describe("a correctly encrypted file", () => {
  /** Replaces each match of `pattern` in the plaintext before it is encrypted. */
  function createEditingCipher(pattern: RegExp, replacement: string): Cipher {
    return {
      ...nodeCipher,
      encryptMessage(key, plaintext, aad) {
        const text = Buffer.from(plaintext).toString().replace(pattern, replacement);
        return nodeCipher.encryptMessage(key, Buffer.from(text), aad);
      },
    };
  }

  it.each([
    ["a path as a photo's id", /"photo":\{"id":"[^"]+"/, '"photo":{"id":"../../database/dapple"'],
    ["a path as a zone's id", /"zone":\{"id":"[^"]+"/, '"zone":{"id":"../outside"'],
    [
      "a baseline that the spot lacks",
      /"baselinePhotoId":"[^"]+"/,
      `"baselinePhotoId":"${createUuid()}"`,
    ],
    ["photos without a baseline", /"baselinePhotoId":"[^"]+"/, '"baselinePhotoId":null'],
    ["a symptom of a photo that the spot lacks", /"photoId":null/, `"photoId":"${createUuid()}"`],
    ["two spots with one id", /"spot":\{"id":"[^"]+"/, `"spot":{"id":"${createUuid()}"`],
    ["a date out of range", /"takenAt":\d+/, '"takenAt":9000000000000000'],
  ])("with %s is rejected and changes nothing", async (_, pattern, replacement) => {
    const { sourceServices, targetServices } = await prepareServicePair();
    const backup = await exportBackup({
      ...sourceServices,
      cipher: createEditingCipher(pattern, replacement),
    });
    const expectedSnapshot = await readSnapshot(targetServices);

    await expect(importBackup(targetServices, backup)).rejects.toMatchObject({
      code: "backupAltered",
    });
    expect(await readSnapshot(targetServices)).toEqual(expectedSnapshot);
  });

  it("with a filePath field cannot replace that file", async () => {
    const { sourceServices, targetServices, ownSpot } = await prepareServicePair();
    const { filePath } = ownSpot.photos[0];
    const cipher = createEditingCipher(/"photo":\{/, `"photo":{"filePath":"${filePath}",`);
    const expectedHash = (await readSnapshot(targetServices)).files[filePath];

    await importBackup(targetServices, await exportBackup({ ...sourceServices, cipher }));

    expect((await readSnapshot(targetServices)).files[filePath]).toBe(expectedHash);
  });
});
