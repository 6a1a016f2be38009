import { exportBackup, readSpotRecords, readZoneRecords } from "@tests/builders/backup";
import { insertFixtureRecords } from "@tests/builders/fixtureRecords";
import { TEST_NOW, type TestServices } from "@tests/setup/createTestServices";
import { createOnboardedServices } from "@tests/setup/seedData";
import { subDays } from "date-fns";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { runRead } from "@/lib/database/connection";
import { selectEntitlement } from "@/lib/database/entitlement";
import { selectReports } from "@/lib/database/reports";
import { ensureRecoveryKey } from "@/lib/operations/backup/recoveryKey";
import { refreshEntitlement } from "@/lib/operations/paywall/entitlement";
import { loadSettings, updateSettings } from "@/lib/operations/settings/settings";

/** Every setting differs from its default, so that a lost one shows. */
async function prepareServices(): Promise<TestServices> {
  const services = await createOnboardedServices();
  await insertFixtureRecords(services);
  services.billing.grantPro("subscription");
  await refreshEntitlement(services);
  await ensureRecoveryKey(services);
  await updateSettings(services, {
    reminderHour: 8,
    reminderMinute: 45,
    reportPersonName: "Name",
    reportBirthDay: "1980-05-17",
    reportHistory: "Sunburns as a child",
    overlayGhost: true,
    isLiveHintsEnabled: false,
    captureTimerSeconds: 3,
    isVoiceEnabled: true,
    isAutoShutterEnabled: true,
    isAppLockEnabled: true,
    isRecoveryKeyConfirmed: true,
    lastBackupAt: TEST_NOW,
    backupPromptDismissedAt: subDays(TEST_NOW, 5),
  });
  return services;
}

async function generateFixtures(): Promise<void> {
  const [outputDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (outputDirectory === undefined) throw new RangeError("usage: generateFixtures DIRECTORY");
  // Fails for an existing directory, because a released fixture must never change.
  await mkdir(outputDirectory);

  const services = await prepareServices();
  const { database, fileStore } = services;
  const { bytes, recoveryKey } = await exportBackup(services);
  const expected = {
    recoveryKey,
    records: await readSpotRecords(services),
    zones: await readZoneRecords(services),
    settings: await loadSettings(services),
    reports: await runRead(database, (reader) => selectReports(reader)),
    entitlement: await runRead(database, (reader) => selectEntitlement(reader)),
  };

  const outputs = new Map<string, Uint8Array | string>([
    ["backup.dapple", bytes],
    ["dapple.db", await database.exportBytes()],
    ["expected.json", JSON.stringify(expected)],
  ]);
  for (const filePath of await fileStore.listFiles()) {
    outputs.set(path.join("files", filePath), await fileStore.readFile(filePath));
  }
  for (const [relativePath, content] of outputs) {
    const outputPath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
  }
}

generateFixtures().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
